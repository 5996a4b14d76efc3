import { isStepState } from "../challenge/traceJourney.js";
import { buildTrail } from "../challenge/trail.js";
import { countDaysBetween } from "../dates.js";
import { CHALLENGE_LENGTH_DAYS, MILESTONE_DAY_INDEXES } from "../limits.js";

export const POSTCARD_TEMPLATES = ["milestone", "thenNow", "forgiven", "finish"];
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
function listDaysUntil(days, date) {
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

function listLockedDayIndexes(template, earnedCards, days) {
  if (template === "milestone") {
    return MILESTONE_DAY_INDEXES.filter((index) =>
      earnedCards.every((card) => card.dayIndex !== index),
    );
  }
  if (earnedCards.length > 0) return [];
  return [template === "finish" ? CHALLENGE_LENGTH_DAYS : days.at(-1).dayIndex];
}

/** Lists the earned, then the locked cards of `template`. A locked card's `date` is null. */
export function listPostcards(template, days, comparison) {
  const earnedCards = listEarnedPostcards(days, comparison).filter(
    (card) => card.template === template,
  );
  const lockedCards = listLockedDayIndexes(template, earnedCards, days).map((dayIndex) => ({
    template,
    date: null,
    dayIndex,
  }));
  return [...earnedCards, ...lockedCards].map((card) => ({
    ...card,
    key: `${template}-${card.date ?? card.dayIndex}`,
    isEarned: card.date !== null,
  }));
}

/** Adds the trail as it stood on the card's date. Only a then-and-now card gets `comparison`. */
export function buildPostcard(card, days, comparison) {
  return {
    ...card,
    trail: buildTrail(card.isEarned ? listDaysUntil(days, card.date) : days),
    comparison: card.template === "thenNow" ? comparison : null,
  };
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
