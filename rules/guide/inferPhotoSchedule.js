import {
  DAILY_PHOTO_SCHEDULE,
  EMPTY_PHOTO_SCHEDULE,
  isPhotoDay,
} from "../challenge/photoSchedule.js";
import { addDays } from "../dates.js";
import { listRevisions } from "./corrections.js";
import { listDayIndexes } from "./dayIndexes.js";
import {
  ALL_WEEKDAYS,
  DAYS_PER_WEEK,
  EXCEPTION_PATTERN,
  listDayTerms,
  normalizeDayText,
} from "./dayTerms.js";
import { compilePhrases } from "./phrases.js";
import { REFUSALS } from "./tables/photoDays.js";

const REFUSAL_PATTERN = compilePhrases(REFUSALS);

function listPhotoDays(schedule, startDate) {
  return listDayIndexes().filter((dayIndex) =>
    isPhotoDay(schedule, { dayIndex, date: addDays(startDate, dayIndex - 1) }),
  );
}

function mergeTerms(terms) {
  return {
    weekdays: ALL_WEEKDAYS.filter((day) => terms.some(({ weekdays }) => weekdays.includes(day))),
    dayIndexes: listDayIndexes().filter((day) =>
      terms.some(({ dayIndexes }) => dayIndexes.includes(day)),
    ),
    interval: terms.find(({ interval }) => interval !== undefined)?.interval,
    first: terms.find(({ first }) => first !== undefined)?.first,
  };
}

/** Resolves `interval`. Named days narrow it: "once a week on Friday" is Fridays. */
function buildSchedule({ weekdays, dayIndexes, interval, first }, startDate) {
  if (interval === undefined || (weekdays.length > 0 && interval <= DAYS_PER_WEEK)) {
    return { weekdays, dayIndexes };
  }
  if (interval === 1 && first === undefined) {
    // "Daily for the first week" names a range; "daily, start to finish" names only two ends.
    return dayIndexes.length > 2 ? { weekdays, dayIndexes } : DAILY_PHOTO_SCHEDULE;
  }

  const series =
    weekdays.length > 0
      ? listPhotoDays({ weekdays, dayIndexes: [] }, startDate).filter(
          (dayIndex) => (dayIndex - 1) % interval < DAYS_PER_WEEK,
        )
      : listDayIndexes({ first, interval });
  const isIncluded = (dayIndex) => series.includes(dayIndex) || dayIndexes.includes(dayIndex);
  return { weekdays: [], dayIndexes: listDayIndexes().filter(isIncluded) };
}

function readSchedule(text, startDate) {
  const terms = listDayTerms(text);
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
  const isKept = (dayIndex) => !excludedDays.includes(dayIndex);
  if (excluded.dayIndexes.length > 0) {
    return { weekdays: [], dayIndexes: listPhotoDays(included, startDate).filter(isKept) };
  }
  const weekdays = included.weekdays.filter((weekday) => !excluded.weekdays.includes(weekday));
  const dayIndexes = included.dayIndexes.filter(isKept);
  return weekdays.length + dayIndexes.length > 0 ? { weekdays, dayIndexes } : null;
}

/** Returns the photo schedule that `text` asks for, or null if it is unclear. */
export function inferPhotoSchedule(text, startDate) {
  for (const revision of listRevisions(normalizeDayText(text))) {
    const schedule = readSchedule(revision, startDate);
    if (schedule !== null) return schedule;
  }
  return null;
}

/** Lists the day numbers that `text` asks for in a run from `startDate`, or null if unclear. */
export function photoDaysFrom(text, startDate) {
  const schedule = inferPhotoSchedule(text, startDate);
  return schedule === null ? null : listPhotoDays(schedule, startDate);
}
