import { MAX_GRACE_ALLOWANCE } from "../limits.js";
import { isRejected, listRevisions } from "./corrections.js";
import {
  compileExact,
  compilePhrases,
  compilePrefix,
  getMatchContext,
  removePhrases,
} from "./phrases.js";
import {
  NON_ALLOWANCE_NUMBERS,
  POLICY_PHRASES,
  UNDECIDED_PHRASES,
  WEAK_GRACE_PHRASES,
} from "./tables/policies.js";
import { normalizeText } from "./tokens.js";

const POLICY_PATTERNS = Object.entries(POLICY_PHRASES).map(([policy, phrases]) => ({
  policy,
  pattern: compilePhrases(phrases, "g"),
}));
const WEAK_GRACE_PATTERN = compilePhrases(WEAK_GRACE_PHRASES, "g");
const UNDECIDED_PATTERN = compilePhrases(UNDECIDED_PHRASES);
const NON_ALLOWANCE_PATTERN = compilePhrases(NON_ALLOWANCE_NUMBERS, "g");
const COUNT_PATTERN = compilePhrases(
  "\\d+, once(?! i| the| th\\w+), twice, a single, a(?= day of grace| grace day)",
  "g",
);
const BARE_COUNT_PATTERN = compileExact(
  "(just )?(give me|i want|id like|i get) \\d( days?)?( please)?( [.!])?",
);
const QUESTION_PATTERN = compilePrefix("what (is|does|are), whats");
const COUNT_WORDS = { a: 1, once: 1, "a single": 1, twice: 2 };

function listAcceptedMatches(text, pattern) {
  return [...text.matchAll(pattern)].filter((match) => !isRejected(match));
}

/** Lists the policies that `text` asks for, as { policy, match }, in order of appearance. */
function listMentions(text) {
  return POLICY_PATTERNS.flatMap(({ policy, pattern }) =>
    listAcceptedMatches(text, pattern).map((match) => ({ policy, match })),
  ).sort(
    ({ match: first }, { match: second }) =>
      first.index + first[0].length - (second.index + second[0].length),
  );
}

function readAllowance(text) {
  const countableText = removePhrases(text, NON_ALLOWANCE_PATTERN);
  const match = listAcceptedMatches(countableText, COUNT_PATTERN).at(-1);
  return match ? (COUNT_WORDS[match[0]] ?? Number(match[0])) : null;
}

function readPolicy(text) {
  if (QUESTION_PATTERN.test(text)) return null;
  const mentions = listMentions(text);
  if (mentions.length === 0) {
    const isGrace =
      BARE_COUNT_PATTERN.test(text) || listAcceptedMatches(text, WEAK_GRACE_PATTERN).length > 0;
    return isGrace ? "grace" : null;
  }

  const policies = new Set(mentions.map(({ policy }) => policy));
  const lastMention = mentions.at(-1);
  if (policies.size === 1) return lastMention.policy;

  const isAlternative = /\bor( maybe| just| a)?$/.test(getMatchContext(lastMention.match).before);
  if (isAlternative || UNDECIDED_PATTERN.test(text)) return null;
  // Grace already ends in a reset, so "three free days, then start again" is grace.
  if (policies.has("grace") && !policies.has("freeze")) return "grace";
  return lastMention.policy;
}

/**
 * Returns { policy, allowance }, each null if `text` does not state it. An allowance outside 1 to
 * MAX_GRACE_ALLOWANCE is null.
 */
export function inferPolicy(text) {
  const revisions = listRevisions(normalizeText(text));
  const policy = revisions.map(readPolicy).find((value) => value !== null) ?? null;
  const allowance = revisions.map(readAllowance).find((value) => value !== null);
  const isValidAllowance = policy === "grace" && allowance >= 1 && allowance <= MAX_GRACE_ALLOWANCE;
  return { policy, allowance: isValidAllowance ? allowance : null };
}
