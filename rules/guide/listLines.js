import { startsWithMission } from "./boundaries.js";
import { compileExact, compilePhrases, joinPhrases } from "./phrases.js";
import { INTENTIONS, TITLES } from "./tables/connectives.js";
import { VERBS } from "./tables/missionStarts.js";
import { normalizeText } from "./tokens.js";

const LINE_PATTERN = /[^\r\n\u0085\u2028\u2029]+/g;

const MARKER_PATTERNS = [
  /(?:[-–—+>•◦‣⁃·∙▪▫●○■□☐☑☒✓✔✅⬜🔲🔹🔸👉→➡➤►▶★⭐]|\*(?!\*))\ufe0f?/u,
  /\[[ x]?\]/u,
  /\d\ufe0f?\u20e3/u,
  /[(#]?\d{1,2}(?:\.?\)|[.:](?!\d)|\s[-–]\s)|#\d{1,2}\s/u,
  /\(?(?:[a-z]|[ivx]{2,4})[.)]\s/u,
  /(?:rule|goal|mission|habit|task|step) #?\d{1,2}\s?[:.)-]/u,
];
const MARKER = MARKER_PATTERNS.map(({ source }) => source).join("|");
const LEADING_MARKERS_PATTERN = new RegExp(`^[\\s\\p{Cf}]*(?:(?:${MARKER})\\s*){1,3}`, "iu");

const HEADING_PATTERN = /^#{1,6}\s|[:：][*_]{0,2}$/;
const INTENTION_PATTERN = compilePhrases(`${joinPhrases(INTENTIONS)} (?!to$)\\S+`);
const TITLE_PATTERN = compileExact(TITLES);
const VERB_PATTERN = compileExact(`${VERBS}, review, set, plan, check, list, work`);

/** Returns whether `text` names a list, as "My daily rules" does and "review my goals" does not. */
export function isTitle(text) {
  const words = normalizeText(text).match(/[a-z\d]+/g) ?? [];
  const isAction = VERB_PATTERN.test(words[0]) || /^(?!75)\d+ [a-z]+ /.test(words.join(" "));
  return !isAction && TITLE_PATTERN.test(words.join(" "));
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
    if (line.isListItem || index === lines.length - 1) return false;
    if (HEADING_PATTERN.test(line.text)) return true;
    if (index > 0) return false;
    return isTitle(line.text) || (lines[1].isListItem && !containsMission(line.text));
  }

  return lines.filter((line, index) => !isHeading(line, index));
}
