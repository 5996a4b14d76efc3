import { inferTarget } from "./inferTarget.js";
import { compilePhrases, NUMBER, removePhrases } from "./phrases.js";
import { CONTEXT_PHRASES, KIND_KEYWORDS, UNIT_KINDS, WEAK_KIND_KEYWORDS } from "./tables/kinds.js";
import { normalizeText } from "./tokens.js";

function compileKeywords(keywordsByKind) {
  return Object.entries(keywordsByKind).map(([kind, phrases]) => ({
    kind,
    pattern: compilePhrases(phrases),
  }));
}

const KEYWORD_PATTERNS = compileKeywords(KIND_KEYWORDS);
const WEAK_KEYWORD_PATTERNS = compileKeywords(WEAK_KIND_KEYWORDS);
const CONTEXT_PATTERN = compilePhrases(CONTEXT_PHRASES, "g");

// Amounts whose unit is ambiguous in general, and clear when nothing else is named.
const BARE_AMOUNT_PATTERNS = compileKeywords({
  workout: `^(do |complete )?(an? )?(daily |morning )?${NUMBER} k(?! words)`,
  water: `^${NUMBER} (fl )?(oz|ounces)`,
});

function findEarliestKind(text, keywordPatterns) {
  const matches = keywordPatterns
    .map(({ kind, pattern }) => ({ kind, match: text.match(pattern) }))
    .filter(({ match }) => match !== null)
    .sort(
      ({ match: first }, { match: second }) =>
        first.index - second.index || second[0].length - first[0].length,
    );
  return matches[0]?.kind;
}

function inferKind(text) {
  const activityText = removePhrases(text, CONTEXT_PATTERN);
  return (
    findEarliestKind(activityText, KEYWORD_PATTERNS) ??
    findEarliestKind(activityText, WEAK_KEYWORD_PATTERNS) ??
    findEarliestKind(text, BARE_AMOUNT_PATTERNS) ??
    UNIT_KINDS[inferTarget(text, "other").unit] ??
    "other"
  );
}

/** Returns { kind, target, unit }. `target` and `unit` are null if `text` names no goal amount. */
export function inferMission(text) {
  const normalizedText = normalizeText(text);
  const kind = inferKind(normalizedText);
  return { kind, ...inferTarget(normalizedText, kind) };
}
