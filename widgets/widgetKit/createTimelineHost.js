import { parseISO } from "date-fns/parseISO";
import { addDays } from "../../rules/dates";
import { buildNamePatterns } from "../../rules/widgets/spokenNames";
import { presentView } from "../presentView";
import { WIDGET_THEME } from "../widgetTheme";

const TIMELINE_DAY_COUNT = 30;

/** WidgetKit shows the last entry indefinitely, so that entry must not be a tickable day. */
function appendFinalView(views) {
  const { date, status } = views.at(-1);
  if (status !== "active") return views;
  return [...views, { date: addDays(date, 1), status: "unconfirmed" }];
}

function buildEntries(views, pendingEvents) {
  const contents = appendFinalView(views).map(presentView);
  const missions = contents.flatMap((content) => content.missions);
  const missionsById = new Map(missions.map((mission) => [mission.id, mission]));
  const entries = contents.map((content) => ({
    date: parseISO(content.date),
    props: { ...content, theme: WIDGET_THEME, events: [] },
  }));

  // Read by native/MissionTimeline.swift.
  entries[0].props.namePatterns = Object.fromEntries(
    [...missionsById].map(([id, mission]) => [id, buildNamePatterns(mission)]),
  );
  for (const event of pendingEvents) {
    const entry = entries.find(({ props }) => props.date === event.date) ?? entries[0];
    entry.props.events.push(event);
  }
  return entries;
}

/**
 * Implements the interface in widgetHost.js over an expo-widgets `widget`. The timeline has one
 * entry per local date, and doubles as the event queue: a tap or Siri appends to `props.events`.
 */
export function createTimelineHost(widget, { onPublished } = {}) {
  async function readEvents() {
    const entries = await widget.getTimeline();
    return entries.flatMap(({ props }) => props.events);
  }

  async function publishViews(views, processedIds) {
    // updateTimeline replaces everything, so events that arrived since collection are carried over.
    const pendingEvents = (await readEvents()).filter(({ id }) => !processedIds.includes(id));
    widget.updateTimeline(buildEntries(views, pendingEvents));
    onPublished?.();
  }

  return { dayCount: TIMELINE_DAY_COUNT, readEvents, publishViews };
}
