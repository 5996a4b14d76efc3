import { DAILY_PHOTO_SCHEDULE } from "../challenge/photoSchedule.js";
import { CHALLENGE_LENGTH_DAYS } from "../limits.js";
import { isRejected } from "./corrections.js";
import { listDayIndexes } from "./dayIndexes.js";
import { compileExact, compilePhrases, joinPhrases, removePhrases } from "./phrases.js";
import * as tables from "./tables/photoDays.js";
import { normalizeText } from "./tokens.js";

export const DAYS_PER_WEEK = 7;
export const ALL_WEEKDAYS = DAILY_PHOTO_SCHEDULE.weekdays;
const WEEKDAY = joinPhrases(...tables.WEEKDAY_PHRASES);
const WEEKDAY_PATTERNS = tables.WEEKDAY_PHRASES.map((phrases) => compileExact(phrases));
const ORDINAL_PATTERN = compilePhrases(`${tables.ORDINALS.join(", ")}, \\d+ (st|nd|rd|th)`, "g");
export const EXCEPTION_PATTERN = compilePhrases(tables.EXCEPTION_MARKERS);
const VAGUE_PATTERN = compilePhrases(tables.VAGUE_PHRASES, "g");
const SERIES_BOUND_PATTERN = compilePhrases(tables.DEFAULT_SERIES_BOUNDS, "g");

const listNumbers = (text) => (text.match(/\d+/g) ?? []).map(Number);
const listWeekdays = (text) =>
  text
    .split(" ")
    .map((word) => WEEKDAY_PATTERNS.findIndex((pattern) => pattern.test(word)))
    .filter((weekday) => weekday !== -1);

/** Separates "1,25,50" and "Mon-Fri" into tokens, and drops phrases that name no day. */
export function normalizeDayText(text) {
  const spacedText = text
    .replace(/[,/]/g, " $& ")
    .replace(/(?<![a-z-])([a-z]{3,9})[-–]([a-z]{3,9})(?![a-z-])/gi, (range, first, last) =>
      listWeekdays(`${first} ${last}`.toLowerCase()).length === 2 ? `${first} to ${last}` : range,
    );
  return removePhrases(
    removePhrases(normalizeText(spacedText), VAGUE_PATTERN),
    SERIES_BOUND_PATTERN,
  );
}

function replaceOrdinals(text) {
  return text.replace(
    ORDINAL_PATTERN,
    (word) => listNumbers(word)[0] ?? tables.ORDINALS.indexOf(word) + 2,
  );
}

function readWeekdayRange(text) {
  const [first, last] = listWeekdays(text);
  const getOffset = (weekday) => (weekday - first + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return { weekdays: ALL_WEEKDAYS.filter((weekday) => getOffset(weekday) <= getOffset(last)) };
}

function readDayCount(text) {
  return (listNumbers(text)[0] ?? 1) * (text.includes("week") ? DAYS_PER_WEEK : 1);
}

function readDayRange(text) {
  const [first, last] = listNumbers(text);
  return { dayIndexes: listDayIndexes({ first, last }) };
}

/**
 * Each reader turns a matched phrase into any of { weekdays, dayIndexes, interval, first }. They run in
 * order, and a phrase that one has matched is hidden from the rest.
 */
const READERS = [
  [`(every (other|2)|alternate)(?= ${WEEKDAY}| weekend)`, () => ({ interval: 14 })],
  ["(every|each) [1-9]\\d? (days?|weeks?|mornings?)", (text) => ({ interval: readDayCount(text) })],
  [`${WEEKDAY} (to|through|thru|till|until|-|–) ${WEEKDAY}`, readWeekdayRange],
  [WEEKDAY, (text) => ({ weekdays: listWeekdays(text) })],
  ...tables.WEEKDAY_GROUPS.map(({ phrases, weekdays }) => [phrases, () => ({ weekdays })]),
  [
    "(the )?(end|last day) of (each|every|the) week",
    () => ({ dayIndexes: listDayIndexes({ first: 7, interval: 7 }) }),
  ],
  ...tables.INTERVALS.map(({ phrases, interval }) => [phrases, () => ({ interval })]),
  [
    "first (\\d+ days|(\\d+ )?weeks?)",
    (text) => ({ dayIndexes: listDayIndexes({ last: readDayCount(text) }) }),
  ],
  [
    "(last|final) (\\d+ days|(\\d+ )?weeks?)",
    (text) => ({
      dayIndexes: listDayIndexes({ first: CHALLENGE_LENGTH_DAYS + 1 - readDayCount(text) }),
    }),
  ],
  ["days? \\d+ (to|through|thru|till|until) (day )?\\d+", readDayRange],
  [
    "(starting|beginning|from)( from| on| at)? day \\d+",
    (text) => ({ first: listNumbers(text)[0] }),
  ],
  [tables.DAY_NUMBER_LISTS, (text) => ({ dayIndexes: listNumbers(text) })],
  ...tables.NAMED_DAYS.map(({ phrases, dayIndexes }) => [phrases, () => ({ dayIndexes })]),
].map(([phrases, readPhrase]) => ({ pattern: compilePhrases(phrases, "g"), readPhrase }));

/** Lists what each day phrase in `text` names, with `isExcluded` set for an exception. */
export function listDayTerms(text) {
  let unreadText = replaceOrdinals(text);
  const exceptionIndex = unreadText.match(EXCEPTION_PATTERN)?.index ?? Infinity;
  const terms = [];
  for (const { pattern, readPhrase } of READERS) {
    for (const match of unreadText.matchAll(pattern)) {
      const isExcluded = match.index > exceptionIndex || isRejected(match);
      terms.push({ weekdays: [], dayIndexes: [], ...readPhrase(match[0]), isExcluded });
    }
    unreadText = unreadText.replace(pattern, (phrase) => "_".repeat(phrase.length));
  }
  return terms;
}
