import { startsWithClause, startsWithMission } from "./boundaries.js";
import { compileExact, compilePhrases, joinPhrases } from "./phrases.js";
import { INTENTIONS, TITLES } from "./tables/connectives.js";
import { normalizeText } from "./tokens.js";

const LINE_PATTERN = /[^\r\n\u0085\u2028\u2029]+/g;

const MARKER_PATTERNS = [
  String.raw`(?:[-–—+>•◦‣⁃·∙▪▫●○■□☐☑☒✓✔✅⬜🔲🔹🔸👉→➡➤►▶★⭐]|\*(?!\*))\ufe0f?`,
  String.raw`\[[ x]?\]`,
  String.raw`\d\ufe0f?\u20e3`,
  String.raw`[(#]?\d{1,2}(?:\.?\)|[.:](?!\d)|\s[-–]\s)|#\d{1,2}\s`,
  String.raw`\(?(?:[a-z]|[ivx]{2,4})[.)]\s`,
  String.raw`(?:rule|goal|mission|habit|task|step) #?\d{1,2}\s?[:.)-]`,
];
const MARKER = MARKER_PATTERNS.join("|");
const LEADING_MARKERS_PATTERN = new RegExp(`^[\\s\\p{Cf}]*(?:(?:${MARKER})\\s*){1,3}`, "iu");

const MARKDOWN_HEADING_PATTERN = /^#{1,6}\s/;
const TRAILING_COLON_PATTERN = /[:：][*_]{0,2}$/;
const INTENTION_PATTERN = compilePhrases(`${joinPhrases(INTENTIONS)} (?!to$)\\S+`);
const TITLE_PATTERN = compileExact(TITLES);

/** Returns whether `text` names a list, as "My daily rules" does and "review my goals" does not. */
export function isTitle(text) {
  const words = (normalizeText(text).match(/[a-z\d]+/g) ?? []).join(" ");
  return TITLE_PATTERN.test(words) && (words.startsWith("75 ") || !startsWithClause(words));
}

function containsMission(text) {
  const normalizedText = normalizeText(text);
  return startsWithMission(normalizedText) || INTENTION_PATTERN.test(normalizedText);
}

/** Lists the lines of `text` as { text, isListItem }, without list markers, titles or blanks. */
export function listContentLines(text) {
  const lines = (text.match(LINE_PATTERN) ?? [])
    .map((line) => line.trim())
    .filter((line) => /[^-=_*~\s\p{Cf}]/u.test(line))
    .map((line) => {
      const content = line.replace(LEADING_MARKERS_PATTERN, "");
      return { text: content, isListItem: content !== line };
    });

  function isHeading(line, index) {
    const nextLine = lines[index + 1];
    if (line.isListItem || nextLine === undefined) return false;
    if (MARKDOWN_HEADING_PATTERN.test(line.text)) return true;
    if (TRAILING_COLON_PATTERN.test(line.text)) {
      return nextLine.isListItem || isTitle(line.text) || !containsMission(line.text.slice(0, -1));
    }
    if (index > 0) return false;
    return isTitle(line.text) || (nextLine.isListItem && !containsMission(line.text));
  }

  return lines.filter((line, index) => !isHeading(line, index));
}
