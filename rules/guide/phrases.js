// A phrase list is a string of regular expressions separated by a comma and whitespace. It matches
// normalized text (see tokens.js): lower case, one space between tokens, numbers as digits, and no
// apostrophes or hyphens. So "Don’t do twenty push-ups" is matched as "dont do 20 push ups".
// A literal comma is written as [,].

export const NUMBER = String.raw`\d+(?:\.\d+)?`;

/** Converts phrase lists into one group. Longer phrases are tried first. */
export function joinPhrases(...phraseLists) {
  const phrases = phraseLists.flatMap((list) => list.trim().split(/,\s+/));
  const countWords = (phrase) => phrase.split(" ").length;
  return `(?:${phrases.sort((first, second) => countWords(second) - countWords(first)).join("|")})`;
}

/** Compiles a pattern that matches a phrase of `phraseList` anywhere, on token boundaries. */
export function compilePhrases(phraseList, flags = "") {
  return new RegExp(`(?<![^ ])${joinPhrases(phraseList)}(?![^ ])`, flags);
}

export function compilePrefix(phraseList) {
  return new RegExp(`^${joinPhrases(phraseList)}(?![^ ])`);
}

export function compileSuffix(phraseList) {
  return new RegExp(`(?<![^ ])${joinPhrases(phraseList)}$`);
}

export function compileExact(phraseList) {
  return new RegExp(`^${joinPhrases(phraseList)}$`);
}

// No rule looks further than this from a match, which keeps the total time linear.
const CONTEXT_LENGTH = 80;

/** Returns the normalized text just `before` and `after` a regular expression `match`. */
export function getMatchContext(match) {
  const end = match.index + match[0].length;
  return {
    before: match.input.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index).trim(),
    after: match.input.slice(end, end + CONTEXT_LENGTH).trim(),
  };
}

/** Removes every match of the global `pattern` from normalized `text`. */
export function removePhrases(text, pattern) {
  return text.replace(pattern, "").replace(/ {2,}/g, " ").trim();
}
