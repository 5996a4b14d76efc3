import {
  compileExact,
  compilePhrases,
  compilePrefix,
  compileSuffix,
  joinPhrases,
} from "./phrases.js";
import { ADVERBIALS, INTENTIONS } from "./tables/connectives.js";
import { COMMA_JOINS, CONJUNCTION_JOINS, GENERAL_JOINS, UNMARKED_JOINS } from "./tables/joins.js";
import * as starts from "./tables/missionStarts.js";

// A `context` is { before, after } in normalized text: the end of the current mission, and what
// follows the possible boundary up to the next punctuation mark.

const ACTIONS = `${starts.VERBS}, ${starts.NOUN_VERBS}, ${starts.VERBLESS_MISSIONS}`;

const ACTIVITY_PATTERN = compilePrefix(
  `(${joinPhrases(starts.ACTIVITY_MODIFIERS)} ){0,2}${joinPhrases(starts.ACTIVITIES, starts.VERBLESS_MISSIONS)}`,
);
const ADVERBIAL_PATTERN = compileExact(ADVERBIALS);
const AMOUNT_START_PATTERN = compilePrefix(
  `${starts.AMOUNT}, ${starts.COUNTED_MISSIONS}, gallon of`,
);
const AMOUNT_PATTERN = compilePhrases(`${starts.AMOUNT}, ${starts.COUNTED_MISSIONS}`);
const AMOUNT_VERB_PATTERN = compilePrefix(starts.AMOUNT_VERBS);
const CLAUSE_PATTERN = compilePrefix(
  `${ACTIONS}, ${starts.NEGATIONS}, ${starts.AMOUNT}, ${starts.COUNT}, ${starts.COUNTED_MISSIONS}`,
);
const COMPOUND_NOUN_PATTERN = compilePrefix(starts.COMPOUND_NOUNS);
const STANDALONE_AMOUNT_PATTERN = compilePrefix(
  `${starts.AMOUNT} of, \\S+( k)? (steps|pages|\\w+ ?ups|squats),
  ${starts.AMOUNT} (water|workouts?|walk|run), ${starts.COUNTED_MISSIONS}`,
);
const UNMARKED_START_PATTERN = compilePrefix(`${ACTIONS}, ${INTENTIONS}, (no|dont|never)(?= )`);

function createJoinMatcher(joins) {
  const patterns = [...GENERAL_JOINS, ...joins].map(({ before, after }) => ({
    beforePattern: compileSuffix(before),
    afterPattern: compilePrefix(after),
  }));
  return ({ before, after }) =>
    patterns.some(
      ({ beforePattern, afterPattern }) => afterPattern.test(after) && beforePattern.test(before),
    );
}

const isJoinedAtComma = createJoinMatcher(COMMA_JOINS);
const isJoinedAtConjunction = createJoinMatcher(CONJUNCTION_JOINS);
const isJoinedWhenUnmarked = createJoinMatcher(UNMARKED_JOINS);

/** Returns whether `text` starts with a verb, a negation or an amount. */
export function startsWithClause(text) {
  return CLAUSE_PATTERN.test(text) && !COMPOUND_NOUN_PATTERN.test(text);
}

export function startsWithMission(text) {
  return startsWithClause(text) || ACTIVITY_PATTERN.test(text);
}

/** `isInObjectList` is true if `after` is one of several objects: "call mum|, dad and gran". */
export function isCommaBoundary(context, isInObjectList) {
  if (ADVERBIAL_PATTERN.test(context.after) || isJoinedAtComma(context)) return false;
  const takesObjects = startsWithClause(context.before) && !AMOUNT_PATTERN.test(context.before);
  return startsWithMission(context.after) || !(takesObjects && isInObjectList);
}

export function isConjunctionBoundary(context) {
  return startsWithMission(context.after) && !isJoinedAtConjunction(context);
}

/** An amount starts a mission if the current one has its own, or could not take this one. */
function isAmountBoundary({ before, after }) {
  if (!AMOUNT_START_PATTERN.test(after)) return false;
  if (AMOUNT_PATTERN.test(before)) return true;
  return STANDALONE_AMOUNT_PATTERN.test(after) && !AMOUNT_VERB_PATTERN.test(before);
}

/** Decides a boundary in unpunctuated speech: "run two miles| drink more water". */
export function isUnmarkedBoundary(context) {
  const isStart = UNMARKED_START_PATTERN.test(context.after) || isAmountBoundary(context);
  return isStart && !COMPOUND_NOUN_PATTERN.test(context.after) && !isJoinedWhenUnmarked(context);
}
