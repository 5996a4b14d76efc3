import { listActiveMissions } from "../challenge/missions.js";
import { listDoneDates, traceChallenge, WAITING_MARK_KINDS } from "../challenge/traceChallenge.js";
import { addDays, getLaterDate, listDates } from "../dates.js";

/**
 * Lists what the widgets show on each of `dayCount` dates from `today`. The list ends early at a
 * view that no later date would change.
 *
 * A view is { date, status }, where `status` is "noChallenge", "finished", "ended", "unconfirmed"
 * (only the app can tell whether the challenge is complete), "locked" or "active". The last two add
 * { dayIndex, isRest, yesterdayState, missions }. `yesterdayState` is a day state, "unknown" if the
 * app has yet to judge that day, or "none" on the start date.
 *
 * Misses are judged only by the app, so each date since it was last opened is assumed to be done.
 */
export function listWidgetViews({ journey, today, dayCount, isLocked }) {
  const { challenge, missions, ticksByDate, dateMarks } = journey;
  if (challenge === null) return [{ date: today, status: "noChallenge" }];

  const doneDates = listDoneDates(missions, ticksByDate);
  const facts = { challenge, doneDates, tickDates: Object.keys(ticksByDate), dateMarks, today };
  const { status } = traceChallenge(facts);
  if (status === "completed") return [{ date: today, status: "finished" }];
  if (status === "ended") return [{ date: today, status: "ended" }];

  const firstDate = getLaterDate(today, challenge.startDate);
  const lastDate = addDays(firstDate, dayCount - 1);
  const lastOpenedDate = dateMarks.opened
    .filter((date) => date <= today)
    .reduce(getLaterDate, challenge.startDate);
  const waitingDates = WAITING_MARK_KINDS.flatMap((kind) => dateMarks[kind]);
  const unjudgedDates = listDates(lastOpenedDate, lastDate).filter(
    (date) => !doneDates.includes(date) && !waitingDates.includes(date),
  );
  const assumedDates = unjudgedDates.filter((date) => !isLocked(date));
  const { days } = traceChallenge({
    ...facts,
    doneDates: [...doneDates, ...assumedDates],
    dateMarks: { ...dateMarks, locked: [...dateMarks.locked, ...unjudgedDates.filter(isLocked)] },
    today: lastDate,
  });

  function getYesterdayState(previousDay) {
    if (!previousDay) return "none";
    return assumedDates.includes(previousDay.date) ? "unknown" : previousDay.state;
  }

  function buildView({ date, dayIndex }, previousDay) {
    return {
      date,
      status: isLocked(date) ? "locked" : "active",
      dayIndex,
      isRest: dateMarks.rest.includes(date),
      yesterdayState: getYesterdayState(previousDay),
      missions: listActiveMissions(missions, date).map(({ id, spokenText, kind }) => ({
        id,
        spokenText,
        kind,
        isTicked: ticksByDate[date]?.includes(id) ?? false,
      })),
    };
  }

  const views = days.flatMap((day, index) =>
    day.date >= firstDate ? [buildView(day, days[index - 1])] : [],
  );
  if (views.length === dayCount) return views;
  return [...views, { date: addDays(firstDate, views.length), status: "unconfirmed" }];
}
