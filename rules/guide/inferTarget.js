import {
  compileExact,
  compilePhrases,
  compilePrefix,
  compileSuffix,
  getMatchContext,
  joinPhrases,
  NUMBER,
  removePhrases,
} from "./phrases.js";
import {
  COUNT_RANGE,
  COUNTED_UNITS,
  DEADLINE_CUES,
  FALSE_LIMITS,
  LIMIT_PREFIXES,
  LIMIT_SUFFIXES,
  LIMIT_VERBS,
  MEASURED_UNITS,
  REPETITION_PREFIXES,
  REPETITION_SUFFIXES,
  TARGET_RANGES,
  UNIT,
  UNIT_MODIFIERS,
} from "./tables/units.js";

const UNITS = [...MEASURED_UNITS, ...COUNTED_UNITS].map((entry) => ({
  factor: 1,
  ...entry,
  pattern: compileExact(entry.phrases),
}));

// Groups in the table are made non-capturing, so they cannot shift the group indexes used here.
const MODIFIERS = `(?:${joinPhrases(UNIT_MODIFIERS).replace(/\((?!\?)/g, "(?:")} ){0,2}`;
const MIN_METRES = 100;

/** Rewrites applied in order, each of which brings one form of an amount to "<number> <unit>". */
const REWRITES = [
  ["fl \\. oz", () => "oz"],
  ["^(gallon|lit(?:re|er)|hour|mile)", (unit) => `1 ${unit}`],
  ["(\\d):(\\d\\d) (?:h|hrs?|hours?)", (hours, minutes) => `${hours} h ${Number(minutes)}`],
  [`an? (${MODIFIERS}${UNIT})`, (unit) => `1 ${unit}`],
  [`(${NUMBER}) (?:k )?(?:to|or) ${NUMBER} (k|${UNIT})`, (lower, unit) => `${lower} ${unit}`],
  [`between (${NUMBER}) and ${NUMBER}`, (lower) => lower],
  [
    `(?<!\\d |k )(steps?|pages)(?: count| goal| target)?(?: [:=–-]| of| to| at least| over)? (${NUMBER}(?: k)?)`,
    (unit, value) => `${value} ${unit}`,
  ],
  [`(${NUMBER}) k ${MODIFIERS}(steps?|words)`, (value, unit) => `${value * 1000} ${unit}`],
  [
    `(${NUMBER}) (?=\\S+ and 0\\.)(\\S+) and (0\\.\\d+)(?! ${UNIT}(?: |$))`,
    (whole, unit, fraction) => `${Number(whole) + Number(fraction)} ${unit}`,
  ],
  [
    `(${NUMBER}) (?:h|hrs?|hours?) (?:and )?([1-5]?\\d)(?: (?:m|mins?|minutes?)|(?! (?:times|days|x|k|${UNIT})(?: |$)))`,
    (hours, minutes) => `${hours * 60 + Number(minutes)} min`,
  ],
].map(([phrase, rewrite]) => [compilePhrases(phrase, "g"), rewrite]);

const ABBREVIATED_UNIT_PATTERN = compilePhrases(
  `(?<![£$€] |couch to |for an? )(${NUMBER}) (k|m)`,
  "g",
);
const AMOUNT_PATTERN = compilePhrases(`(${NUMBER}) ${MODIFIERS}(${UNIT})`, "g");
const FALSE_LIMIT_PATTERN = compilePhrases(FALSE_LIMITS, "g");
const LIMIT_PREFIX_PATTERN = compileSuffix(LIMIT_PREFIXES);
const LIMIT_SUFFIX_PATTERN = compilePrefix(LIMIT_SUFFIXES);
const LIMIT_VERB_PATTERN = compilePhrases(LIMIT_VERBS);
const DEADLINE_CUE_PATTERN = compilePhrases(DEADLINE_CUES);
const REPETITION_PREFIX_PATTERN = compileSuffix(REPETITION_PREFIXES);
const REPETITION_SUFFIX_PATTERN = compilePrefix(REPETITION_SUFFIXES);
const CLAUSE_SEPARATOR = / (?:[,;.(]|and|but|just|then)(?: |$)/;

/** Expands "5 k" and "30 m", which mean a distance only in a workout. */
function expandAbbreviation(value, letter, kind) {
  if (letter === "k") return kind === "workout" ? `${value} km` : `${value} k`;
  return kind === "workout" && value >= MIN_METRES ? `${value} metres` : `${value} min`;
}

function rewriteAmounts(text, kind) {
  return REWRITES.reduce(
    (result, [pattern, rewrite]) => result.replace(pattern, (_, ...groups) => rewrite(...groups)),
    removePhrases(text, FALSE_LIMIT_PATTERN),
  ).replace(ABBREVIATED_UNIT_PATTERN, (_, value, letter) =>
    expandAbbreviation(value, letter, kind),
  );
}

function isLimit({ before, after }, { unit }, kind) {
  const clause = before.split(CLAUSE_SEPARATOR).at(-1);
  const isDeadline =
    unit === "min" &&
    /^(before|after)\b/.test(after) &&
    !/\b(for|spend)\b/.test(clause) &&
    DEADLINE_CUE_PATTERN.test(clause);
  const isRation = ["other", "diet"].includes(kind) && /\bonly\b/.test(clause);
  return (
    isDeadline ||
    isRation ||
    LIMIT_PREFIX_PATTERN.test(before) ||
    LIMIT_VERB_PATTERN.test(clause) ||
    LIMIT_SUFFIX_PATTERN.test(after)
  );
}

function readRepetitionCount({ before, after }) {
  const phrase = before.match(REPETITION_PREFIX_PATTERN) ?? after.match(REPETITION_SUFFIX_PATTERN);
  if (phrase === null) return 1;
  return phrase[0].includes("twice") ? 2 : Number(phrase[0].match(/\d+/)[0]);
}

function readAmount(match, kind) {
  const entry = UNITS.find(({ pattern }) => pattern.test(match[2]));
  const context = getMatchContext(match);
  if (entry.kinds?.includes(kind) === false || isLimit(context, entry, kind)) return null;

  const value = match[1] * entry.factor * readRepetitionCount(context);
  const [minimum, maximum] = TARGET_RANGES[entry.unit] ?? COUNT_RANGE;
  if (value < minimum || value > maximum) return null;
  return { target: roundTarget(value, entry.unit), unit: entry.unit };
}

/** Rounds `value` to the precision at which a target in `unit` is stored. */
export function roundTarget(value, unit) {
  return Number(value.toFixed(unit === "ml" ? 0 : 2));
}

/** Returns the first { target, unit } in normalized `text` that is a goal for a `kind` mission. */
export function inferTarget(text, kind) {
  for (const match of rewriteAmounts(text, kind).matchAll(AMOUNT_PATTERN)) {
    const amount = readAmount(match, kind);
    const isIncidentalDuration = amount?.unit === "min" && ["water", "photo"].includes(kind);
    if (amount !== null && !isIncidentalDuration) return amount;
  }
  return { target: null, unit: null };
}
