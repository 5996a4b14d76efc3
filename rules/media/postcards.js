import { isStepState } from "../challenge/traceJourney.js";
import { countDaysBetween } from "../dates.js";
import { CHALLENGE_LENGTH_DAYS } from "../limits.js";

export const MILESTONE_DAY_INDEXES = [25, 50];

const OFFER_PRIORITY = ["finish", "milestone", "forgiven", "thenNow"];
const MAX_OFFER_AGE_DAYS = 3;

function listTemplates({ dayIndex, state }) {
  if (!isStepState(state)) return [];
  return [
    MILESTONE_DAY_INDEXES.includes(dayIndex) && "milestone",
    state === "forgiven" && "forgiven",
    dayIndex === CHALLENGE_LENGTH_DAYS && "finish",
  ].filter(Boolean);
}

/** Returns the prefix of `days` up to `date`. It always includes the first day. */
export function listDaysUntil(days, date) {
  return days.filter((day, index) => index === 0 || day.date <= date);
}

/**
 * Lists the earned cards as { template, date, dayIndex }, oldest first within each template.
 * `comparison` is the result of `findComparison`. A card stays earned after a reset.
 */
export function listEarnedPostcards(days, comparison) {
  const cards = days.flatMap((day) =>
    listTemplates(day).map((template) => ({ template, date: day.date, dayIndex: day.dayIndex })),
  );
  if (comparison === null) return cards;

  const { date } = comparison.nowItem;
  const { dayIndex } = listDaysUntil(days, date).at(-1);
  return [...cards, { template: "thenNow", date, dayIndex }];
}

/** True if one of the stored `records` is for `card`. One record covers every then-and-now card. */
export function isPostcardRecorded(card, records) {
  return records.some(
    ({ template, date }) =>
      template === card.template && (template === "thenNow" || date === card.date),
  );
}

/** Returns the card to offer on `today`, or null. Only the finish offer never expires. */
export function findPostcardOffer(cards, records, today) {
  const isRecent = ({ template, date }) =>
    template === "finish" || countDaysBetween(date, today) <= MAX_OFFER_AGE_DAYS;
  const latestCards = OFFER_PRIORITY.flatMap((template) =>
    cards.filter((card) => card.template === template).slice(-1),
  );
  return latestCards.find((card) => isRecent(card) && !isPostcardRecorded(card, records)) ?? null;
}
