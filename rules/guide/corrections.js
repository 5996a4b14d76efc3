import {
  compilePhrases,
  compilePrefix,
  compileSuffix,
  getMatchContext,
  joinPhrases,
} from "./phrases.js";

/** Phrases with which a speaker replaces what came before. */
const CORRECTION_PATTERN = compilePhrases(
  `no ([,] )?wait, wait ([,] )?no, actually( no(?! photo| pic|$))?, make (it|that)(?! up), i mean, scratch that, never ?mind,
  on second thoughts?, sorry, changed my mind, or rather, lets (say|do|go with), wait(?= ,)`,
  "g",
);

const NEGATIONS = `not, dont, never, without, wont, cant, wouldnt, shouldnt, doesnt, hate, than,
  instead of, nor, anything but, prefer( \\w+){1,2} (over|to)`;

/** Words that may stand between a negation and the phrase that it rules out. */
const NEGATION_BRIDGES = `want, wanna, need, have, having, like, think, make, send, let, give, put, to,
  me, it, i, be, do, go, going, an?, any, the, my, ever, even, really, for, of, on, full, hard, take, use,
  photos?, pictures?, 1, \\w+ or`;

const NEGATED_BEFORE_PATTERN = compileSuffix(
  `${joinPhrases(NEGATIONS, "no need")}( ${joinPhrases(NEGATION_BRIDGES)}){0,6},
  (no|(?<!to |day |from )0)( more| full| hard| going| \\w+ or| (photos?|pictures?) on)?`,
);
const REJECTED_AFTER_PATTERN = compilePrefix(
  `(\\w+ )?(is|are|seems|sounds|feels|would be|thats)( (a bit|way|far|just|probably))? (too \\w+|a bit much|overkill|harsh|awful|not for me)`,
);

/** Returns whether a phrase `match` is ruled out: "don't reset", "daily is too much". */
export function isRejected(match) {
  const { before, after } = getMatchContext(match);
  return NEGATED_BEFORE_PATTERN.test(before) || REJECTED_AFTER_PATTERN.test(after);
}

/** Splits normalized `text` at self-corrections and lists the parts, latest first. */
export function listRevisions(text) {
  return text
    .replace(CORRECTION_PATTERN, "\n")
    .split("\n")
    .map((part) => part.trim())
    .reverse();
}
