import { readNumber } from "./numbers.js";

// These are strings because Babel rewrites the `source` of a regular expression literal with /u.
const TOKEN_PATTERNS = [
  String.raw`https?://\S*[^\s,;.]`,
  String.raw`[ap]\.m\b\.?|e\.g\.|i\.e\.|h[2₂]o`,
  // A clock time.
  String.raw`\d{1,2}:\d\d`,
  // Thousands groups. A plain space groups only where it cannot be separating two numbers.
  String.raw`\d{1,3}(?:[,.'’\u00a0\u2009\u202f]\d{3}){1,3}(?!\d)`,
  String.raw`\d{1,2} (?:000|\d{3}(?= ?(?:steps|ml (?:of|water))))`,
  // A fraction, a decimal or an integer.
  String.raw`[1-3][/⁄][2-48](?!\d)|\d+(?:[.,]\d+)?|(?<!\S)\.\d+`,
  String.raw`\p{L}[\p{L}\p{M}\u00ad]*(?:['’‘\x60´]\p{L}+)?`,
  // Any other visible character.
  String.raw`[^\s\p{Cc}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]`,
];
const TOKEN_PATTERN = new RegExp(TOKEN_PATTERNS.join("|"), "giu");

const HESITATION_PATTERN = /^(u+m+|u+h+m*|e+r+m*|h+m+|m{3,}|a+h+)$/;
const HYPHEN_PATTERN = /^[-‐‑–]$/;

function normalizeToken(text) {
  return text
    .replace(/['’‘`´\u00ad]/g, (character) => (text.length === 1 ? character : ""))
    .normalize("NFKD")
    .replace(/(?<=.)\p{M}/gu, "")
    .replace("⁄", "/")
    .toLowerCase();
}

/** Drops hesitations, and hyphens inside compounds. A hyphen between two numbers becomes "to". */
function scanTokens(text) {
  const tokens = [];
  for (const { 0: source, index: start } of text.matchAll(TOKEN_PATTERN)) {
    const end = start + source.length;
    const word = normalizeToken(source);
    const neighbours = `${text[start - 1] ?? " "}${text[end] ?? " "}`;
    if (HYPHEN_PATTERN.test(source) && /^[\p{L}\p{N}]{2}$/u.test(neighbours)) {
      const isRange = /^\d\d$/.test(neighbours) && text[end + 1] !== "/";
      if (isRange) tokens.push({ word: "to", start, end });
    } else if (!HESITATION_PATTERN.test(word)) {
      tokens.push({ word, start, end });
    }
  }
  return tokens;
}

/**
 * Splits `text` into tokens { word, start, end }. `word` is normalized, with each number as one
 * token in digits. `start` and `end` are offsets into `text`.
 */
export function tokenizeText(text) {
  const scannedTokens = scanTokens(text);
  const words = scannedTokens.map(({ word }) => word);
  const tokens = [];
  let index = 0;
  while (index < words.length) {
    const number = readNumber(words, index);
    const nextIndex = number?.end ?? index + 1;
    tokens.push({
      word: number === null ? words[index] : String(number.value),
      start: scannedTokens[index].start,
      end: scannedTokens[nextIndex - 1].end,
    });
    index = nextIndex;
  }
  return tokens;
}

export function joinTokens(tokens) {
  return tokens.map(({ word }) => word).join(" ");
}

/** Returns the form of `text` that phrase lists match. */
export function normalizeText(text) {
  return joinTokens(tokenizeText(text));
}
