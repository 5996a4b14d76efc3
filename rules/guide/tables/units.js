import { joinPhrases } from "../phrases.js";

// `phrases` name a unit that is `factor` times the stored `unit`. With `kinds`, the entry applies
// only to missions of those kinds. See ../phrases.js for the syntax of a phrase list.
export const MEASURED_UNITS = [
  { unit: "min", factor: 1, phrases: "minutes?, mins?, minuets, mintues" },
  { unit: "min", factor: 60, phrases: "hours?, hrs?, h" },
  { unit: "min", factor: 1 / 60, phrases: "seconds?, secs?" },
  { unit: "ml", factor: 1, phrases: "mls?, mils?, mill?ilit(re|er)s?" },
  { unit: "ml", factor: 10, phrases: "cl, centilit(re|er)s?" },
  { unit: "ml", factor: 100, phrases: "dl, decilit(re|er)s?" },
  { unit: "ml", factor: 1000, phrases: "lit(re|er)s?, ltrs?, lts?, l" },
  { unit: "ml", factor: 3785, phrases: "gallons?, gals?" },
  { unit: "ml", factor: 946.25, phrases: "quarts?, qts?" },
  { unit: "ml", factor: 29.57, phrases: "(fl |fluid )?(ozs?|ounces?), floz", kinds: ["water"] },
  { unit: "km", factor: 1, phrases: "kms?, kilomet(re|er)s?" },
  { unit: "km", factor: 0.001, phrases: "met(re|er)s?" },
  { unit: "km", factor: 1.609344, phrases: "miles?, mi" },
  { unit: "km", factor: 0.0009144, phrases: "yards?, yds?" },
  { unit: "steps", factor: 1, phrases: "steps?" },
  { unit: "pages", factor: 1, phrases: "pages?, pgs?, pp" },
  { unit: "pages", factor: 1, phrases: "p", kinds: ["reading"] },
];

/** Things that are counted. Each is stored under its own plural name. */
export const COUNTED_UNITS = [
  { unit: "glasses", phrases: "glasses" },
  { unit: "cups", phrases: "cups" },
  { unit: "bottles", phrases: "bottles" },
  // British and American pints differ by a fifth, so pints are counted and not converted.
  { unit: "pints", phrases: "pints" },
  { unit: "grams", phrases: "g, grams?, grammes?" },
  { unit: "portions", phrases: "portions, servings" },
  { unit: "chapters", phrases: "chapters" },
  { unit: "words", phrases: "words" },
  { unit: "lessons", phrases: "lessons" },
  { unit: "breaths", phrases: "breaths" },
  { unit: "push-ups", phrases: "push ?ups" },
  { unit: "press-ups", phrases: "press ?ups" },
  { unit: "pull-ups", phrases: "pull ?ups" },
  { unit: "sit-ups", phrases: "sit ?ups" },
  { unit: "squats", phrases: "squats" },
  { unit: "lunges", phrases: "lunges" },
  { unit: "crunches", phrases: "crunches" },
  { unit: "burpees", phrases: "burpees" },
  { unit: "reps", phrases: "reps" },
  { unit: "laps", phrases: "laps" },
  { unit: "lengths", phrases: "lengths" },
];

export const UNIT = joinPhrases(
  ...[...MEASURED_UNITS, ...COUNTED_UNITS].map(({ phrases }) => phrases),
);

/** The range of a plausible daily target. A value outside it is not read as a target. */
export const TARGET_RANGES = {
  min: [0.1, 1440],
  ml: [50, 20_000],
  km: [0.02, 500],
  steps: [100, 200_000],
  pages: [0.5, 2000],
};
export const COUNT_RANGE = [2, 100_000];

/** Words that may stand between a number and its unit: "one whole gallon". */
export const UNIT_MODIFIERS = `whole, full, entire, good, solid, quick, brisk, extra, more, big,
  large, tall, slow, deep, new, quiet, mindful, focused, active, uninterrupted, straight, total,
  daily, us, plus, \\+, ish, or so, or more, like, morning, (phone|screen) free`;

/** Words before an amount that make it an upper limit: "under 30 minutes". */
export const LIMIT_PREFIXES = `under, below, (less|fewer) than, (no|not|never) (more|longer) than,
  max(imum)?( of| :)?, at most, within( the first| an?)?, up to, <( =)?, ≤, every, each, per,
  (once|twice|times), the (first|last)`;

/** Words earlier in a clause that make any amount in it a limit: "limit TV to an hour". */
export const LIMIT_VERBS = `no, not, dont, never, avoid, limit(ed|ing)?, cap(ped)?, restrict,
  reduce, cut, stop, quit, nothing`;

/** Words after an amount that make it a limit or a point in time: "an hour earlier". */
export const LIMIT_SUFFIXES = `(([a-z]+|,) ){0,5}(max|maximum|tops|limit|at (the )?most)(?! effort| speed| intensity),
  ([a-z]+ ){0,4}or (less|fewer|under), earl(y|ier)(?! in), later?(?! in| at), past, apart, ago`;

/** Words that make "N minutes before X" a point in time: "phone off an hour before bed". */
export const DEADLINE_CUES = `off, away, down, finish, wake, up, arrive, leave, eat, dinner, meal,
  bed, unplug, take`;

/** Phrases that contain a limit word and set no limit. */
export const FALSE_LIMITS = `(no|not|never) (less|fewer) than,
  no (excuses?|exceptions?|days off|rest days), no matter (what|the [a-z]+),
  dont (forget|skip|miss), never (skip|miss), non stop, (build|work)(ing)? up to`;

/** Phrases that multiply the amount after them: "two 45-minute workouts", "2 x 45 min". */
export const REPETITION_PREFIXES = `(?<!(at|by|before|after|day|zone) )([2-9]|10)( [x×]| [a-z]+s (of|[,(]))?,
  (twice|[2-9] times) (a day|daily)( for)?`;

/** Phrases that multiply the amount before them: "45 minutes twice a day". */
export const REPETITION_SUFFIXES = `([a-z]+ ){0,3}(twice|[2-9] (times|x)|[x×] [2-9])(?! (\\S+ )?(week|month))`;
