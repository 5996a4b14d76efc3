import {
  DAILY_PHOTO_SCHEDULE,
  EMPTY_PHOTO_SCHEDULE,
  isPhotoDay,
} from "../challenge/photoSchedule.js";
import { addDays } from "../dates.js";
import { CHALLENGE_LENGTH_DAYS } from "../limits.js";
import { isRejected, listRevisions } from "./corrections.js";
import { listDayIndexes } from "./dayIndexes.js";
import { compileExact, compilePhrases, joinPhrases, removePhrases } from "./phrases.js";
import * as tables from "./tables/photoDays.js";
import { normalizeText } from "./tokens.js";

const DAYS_PER_WEEK = 7;
const ALL_WEEKDAYS = DAILY_PHOTO_SCHEDULE.weekdays;
const WEEKDAY = joinPhrases(...tables.WEEKDAY_PHRASES);
const WEEKDAY_PATTERNS = tables.WEEKDAY_PHRASES.map((phrases) => compileExact(phrases));
const ORDINAL_PATTERN = compilePhrases(`${tables.ORDINALS.join(", ")}, \\d+ (st|nd|rd|th)`, "g");
const EXCEPTION_PATTERN = compilePhrases(tables.EXCEPTION_MARKERS);
const REFUSAL_PATTERN = compilePhrases(tables.REFUSALS);
const VAGUE_PATTERN = compilePhrases(tables.VAGUE_PHRASES, "g");
const SERIES_START_PATTERN = compilePhrases(
  "(starting|beginning|from)( from| on| with)? (today|now|day 1(?! to)|the (start|beginning|first day)), (until|till|to) the end",
  "g",
);

const listNumbers = (text) => (text.match(/\d+/g) ?? []).map(Number);
const listWeekdays = (text) =>
  text
    .split(" ")
    .map((word) => WEEKDAY_PATTERNS.findIndex((pattern) => pattern.test(word)))
    .filter((weekday) => weekday !== -1);

function listPhotoDays(schedule, startDate) {
  return listDayIndexes().filter((dayIndex) =>
    isPhotoDay(schedule, { dayIndex, date: addDays(startDate, dayIndex - 1) }),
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
 * Each reader turns a matched phrase into any of { weekdays, dayIndexes, interval }. They run in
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
    "(days?|^(?=\\d+ ([,] |and )?\\d))(( ?(,|and|&|/|then)){0,2} ?\\d+(?! (at|on) the| [ap]m))+, (\\d+ ([,] |and |the ){0,3}){1,12}(?=days?|last|final)(days?)?",
    (text) => ({ dayIndexes: listNumbers(text) }),
  ],
  ...tables.NAMED_DAYS.map(({ phrases, dayIndexes }) => [phrases, () => ({ dayIndexes })]),
].map(([phrases, readPhrase]) => ({ pattern: compilePhrases(phrases, "g"), readPhrase }));

/** Lists what each day phrase in `text` names, with `isExcluded` set for an exception. */
function listTerms(text) {
  const exceptionIndex = text.match(EXCEPTION_PATTERN)?.index ?? Infinity;
  const terms = [];
  let unreadText = text;
  for (const { pattern, readPhrase } of READERS) {
    for (const match of unreadText.matchAll(pattern)) {
      const isExcluded = match.index > exceptionIndex || isRejected(match);
      terms.push({ weekdays: [], dayIndexes: [], ...readPhrase(match[0]), isExcluded });
    }
    unreadText = unreadText.replace(pattern, (phrase) => "_".repeat(phrase.length));
  }
  return terms;
}

function mergeTerms(terms) {
  return {
    weekdays: ALL_WEEKDAYS.filter((day) => terms.some(({ weekdays }) => weekdays.includes(day))),
    dayIndexes: listDayIndexes().filter((day) =>
      terms.some(({ dayIndexes }) => dayIndexes.includes(day)),
    ),
    interval: terms.find(({ interval }) => interval !== undefined)?.interval,
  };
}

/** Resolves `interval`. Named days narrow it: "once a week on Friday" is Fridays. */
function buildSchedule({ weekdays, dayIndexes, interval }, startDate) {
  if (interval === undefined || (weekdays.length > 0 && interval <= DAYS_PER_WEEK)) {
    return { weekdays, dayIndexes };
  }
  if (interval === 1)
    return dayIndexes.length > 2 ? { weekdays, dayIndexes } : DAILY_PHOTO_SCHEDULE;

  const series =
    weekdays.length > 0
      ? listPhotoDays({ weekdays, dayIndexes: [] }, startDate).filter(
          (dayIndex) => (dayIndex - 1) % interval < DAYS_PER_WEEK,
        )
      : listDayIndexes({ interval });
  const isIncluded = (dayIndex) => series.includes(dayIndex) || dayIndexes.includes(dayIndex);
  return { weekdays: [], dayIndexes: listDayIndexes().filter(isIncluded) };
}

function readSchedule(text, startDate) {
  const terms = listTerms(text);
  const includedTerms = terms.filter(({ isExcluded }) => !isExcluded);
  const excluded = mergeTerms(terms.filter(({ isExcluded }) => isExcluded));

  if (includedTerms.length === 0) {
    if (!REFUSAL_PATTERN.test(text)) return null;
    // "No photos except on Sundays" names the only days that have one.
    const hasException = text.search(EXCEPTION_PATTERN) > text.search(REFUSAL_PATTERN);
    return hasException ? buildSchedule(excluded, startDate) : EMPTY_PHOTO_SCHEDULE;
  }

  const included = buildSchedule(mergeTerms(includedTerms), startDate);
  const excludedDays = listPhotoDays(excluded, startDate);
  const weekdays = included.weekdays.filter((weekday) => !excluded.weekdays.includes(weekday));
  const dayIndexes = included.dayIndexes.filter((dayIndex) => !excludedDays.includes(dayIndex));
  return weekdays.length + dayIndexes.length > 0 ? { weekdays, dayIndexes } : null;
}

/** Separates "1,25,50" and "Mon-Fri" into tokens, and turns ordinals into plain numbers. */
function normalizeDayText(text) {
  const spacedText = text
    .replace(/[,/]/g, " $& ")
    .replace(/(?<![a-z-])([a-z]{3,9})[-–]([a-z]{3,9})(?![a-z-])/gi, (range, first, last) =>
      listWeekdays(`${first} ${last}`.toLowerCase()).length === 2 ? `${first} to ${last}` : range,
    );
  return removePhrases(
    removePhrases(normalizeText(spacedText), VAGUE_PATTERN),
    SERIES_START_PATTERN,
  );
}

function replaceOrdinals(text) {
  return text.replace(
    ORDINAL_PATTERN,
    (word) => listNumbers(word)[0] ?? tables.ORDINALS.indexOf(word) + 2,
  );
}

/** Returns the photo schedule that `text` asks for, or null if it is unclear. */
export function inferPhotoSchedule(text, startDate) {
  for (const revision of listRevisions(normalizeDayText(text))) {
    const schedule = readSchedule(replaceOrdinals(revision), startDate);
    if (schedule !== null) return schedule;
  }
  return null;
}

/** Lists the day numbers that `text` asks for in a run from `startDate`, or null if unclear. */
export function photoDaysFrom(text, startDate) {
  const schedule = inferPhotoSchedule(text, startDate);
  return schedule === null ? null : listPhotoDays(schedule, startDate);
}
