import { parseISO } from "date-fns/parseISO";
import { addDays, listDates, toLocalDate } from "../rules/dates";
import {
  selectDateMarks,
  selectDays,
  selectTickRefusal,
  selectUntickedMissions,
} from "../store/journey/selectors";
import { selectReminderSettings } from "../store/settings/settingsSlice";
import { formatCount } from "../utils/format";

// iOS keeps at most 64 pending notifications, and each date has up to two.
const SCHEDULED_DAY_COUNT = 28;
const MAX_LISTED_MISSIONS = 3;

const REMINDER_LINES = [
  "One step today. The trail is ready when you are.",
  "A new stretch of trail is open.",
  "Small steps go a long way.",
  "Today only asks for today.",
];

function describeRemainingMissions(missions) {
  const names = missions.slice(0, MAX_LISTED_MISSIONS).map(({ spokenText }) => spokenText);
  const unlistedCount = missions.length - names.length;
  return [...names, ...(unlistedCount > 0 ? [`and ${unlistedCount} more`] : [])].join(" · ");
}

function planDate(state, date) {
  const missions = selectUntickedMissions(state, date);
  const lastDay = selectDays(state).at(-1);
  const isWaiting =
    selectDateMarks(state).rest.includes(date) ||
    (lastDay?.date === date && lastDay.state === "waiting");
  if (missions.length === 0 || isWaiting || selectTickRefusal(state, date, date) !== null)
    return [];

  const { isReminderOn, reminderTime, isNudgeOn, nudgeTime } = selectReminderSettings(state);
  const reminder = {
    id: `reminder-${date}`,
    localDateTime: `${date}T${reminderTime}`,
    title: "Today’s missions",
    body: REMINDER_LINES[Number(date.slice(-2)) % REMINDER_LINES.length],
  };
  const nudge = {
    id: `nudge-${date}`,
    localDateTime: `${date}T${nudgeTime}`,
    title: `${formatCount(missions.length, "mission")} left today`,
    body: describeRemainingMissions(missions),
  };
  return [isReminderOn && reminder, isNudgeOn && nudge].filter(Boolean);
}

/** Lists the notifications that should be pending at `now`: { id, localDateTime, title, body }. */
export function planReminders(state, now) {
  const { isReminderOn, isNudgeOn } = selectReminderSettings(state);
  if (!isReminderOn && !isNudgeOn) return [];
  const today = toLocalDate(now);
  return listDates(today, addDays(today, SCHEDULED_DAY_COUNT - 1))
    .flatMap((date) => planDate(state, date))
    .filter(({ localDateTime }) => parseISO(localDateTime) > now);
}
