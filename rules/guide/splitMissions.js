import {
  isCommaBoundary,
  isConjunctionBoundary,
  isUnmarkedBoundary,
  startsWithMission,
} from "./boundaries.js";
import { isTitle, listContentLines } from "./listLines.js";
import { compileExact, compilePrefix, compileSuffix } from "./phrases.js";
import * as connectives from "./tables/connectives.js";
import { joinTokens, tokenizeText } from "./tokens.js";

// No rule looks further than this many tokens from a boundary, which keeps the total time linear.
const WINDOW_SIZE = 12;

const TERMINATORS = "[;!?|•·。؛؟।]";
const COMMAS = "[,、،]";
const PUNCTUATION = `${TERMINATORS}, ${COMMAS}, [.]+, [-–—:/*_]`;

const TERMINATOR_PATTERN = compileExact(TERMINATORS);
const COMMA_PATTERN = compileExact(COMMAS);
const CLAUSE_END_PATTERN = new RegExp(` (?:${TERMINATORS}|${COMMAS}|[.])(?: |$)`);
const LEAD_IN_PATTERN = compilePrefix(
  `${connectives.LEAD_INS}, ${PUNCTUATION}, \\d{1,2} [.)](?= )`,
);
const SIGN_OFF_PATTERN = compileSuffix(`${connectives.SIGN_OFFS}, ${PUNCTUATION}`);
const CONJUNCTION_PATTERN = compilePrefix(connectives.CONJUNCTIONS);
const SEQUENCER_PATTERN = compilePrefix(connectives.SEQUENCERS);
const ABBREVIATION_PATTERN = compileExact(connectives.ABBREVIATIONS);
const UNIT_ABBREVIATION_PATTERN = compileExact(connectives.UNIT_ABBREVIATIONS);
const OBJECT_LIST_PATTERN = /^(?:(?:[a-z]+ ){1,3}, )*?(?:[a-z]+ ){0,3}?(?:and|or|&) (.+)/;

const IGNORED_SYMBOLS_PATTERN = /^[^\p{L}\p{N}]+| \.(?= |$)/gu;
const QUOTED_PATTERN = /^["“](?!\s)([^"“”]+)(?<!\s)["”]$/;

const BRACKET_DEPTHS = new Map([
  ["(", 1],
  ["[", 1],
  [")", -1],
  ["]", -1],
]);

const countMatchedTokens = (text, pattern) => text.match(pattern)?.[0].split(" ").length ?? 0;
const readForward = (tokens, index) => joinTokens(tokens.slice(index, index + WINDOW_SIZE));
const readBackward = (tokens, start, end) =>
  joinTokens(tokens.slice(Math.max(start, end - WINDOW_SIZE), end));

function skipLeadIns(tokens, start) {
  let index = start;
  for (;;) {
    const tokenCount = countMatchedTokens(readForward(tokens, index), LEAD_IN_PATTERN);
    if (tokenCount === 0) return index;
    index += tokenCount;
  }
}

function readPastLeadIns(tokens, index) {
  const windowTokens = tokens.slice(index, index + 2 * WINDOW_SIZE);
  return readForward(windowTokens, skipLeadIns(windowTokens, 0));
}

function trimSignOffs(tokens, start, end) {
  let index = end;
  for (;;) {
    const tokenCount = countMatchedTokens(readBackward(tokens, start, index), SIGN_OFF_PATTERN);
    if (tokenCount === 0) return index;
    index -= tokenCount;
  }
}

const isAttached = (tokens, index) => tokens[index]?.start === tokens[index - 1].end;

function isSentenceEnd({ text, tokens }, index) {
  const previousWord = tokens[index - 1].word;
  if (ABBREVIATION_PATTERN.test(previousWord)) return false;
  if (UNIT_ABBREVIATION_PATTERN.test(previousWord)) {
    return /[A-Z\d]/.test(text[tokens[index + 1]?.start] ?? "");
  }
  return !isAttached(tokens, index + 1) || startsWithMission(readPastLeadIns(tokens, index));
}

/** Returns whether `tokens[index]` is the "2" of an inline list: "1. run 2. read". */
function isInlineMarker({ tokens, isListItem }, index, missionCount) {
  return (
    isListItem &&
    tokens[index].word === String(missionCount + 2) &&
    /^\S+ [.)] /.test(readForward(tokens, index))
  );
}

/** Returns whether `text` continues a list of objects: "dad and gran". */
function isObjectList(text) {
  const lastObject = text.match(OBJECT_LIST_PATTERN)?.[1];
  return lastObject !== undefined && !startsWithMission(lastObject);
}

/** Returns whether the mission that starts at `start` ends before `tokens[index]`. */
function isBoundary({ text, tokens }, start, index) {
  const { word } = tokens[index];
  if (TERMINATOR_PATTERN.test(word)) return true;

  const before = readBackward(tokens, start, index).replace(IGNORED_SYMBOLS_PATTERN, "");
  const createContext = (following) => ({ before, after: following.split(CLAUSE_END_PATTERN)[0] });
  if (word.startsWith(".")) return isSentenceEnd({ text, tokens }, index);
  if (COMMA_PATTERN.test(word)) {
    const following = readPastLeadIns(tokens, index);
    return isCommaBoundary(createContext(following), isObjectList(following));
  }

  const isInsideCompound = !/\s/.test(text.slice(tokens[index - 1].end, tokens[index].start));
  if (isInsideCompound || before === "") return false;

  const upcoming = readForward(tokens, index);
  if (SEQUENCER_PATTERN.test(upcoming)) return true;
  if (CONJUNCTION_PATTERN.test(upcoming)) {
    return isConjunctionBoundary(createContext(readPastLeadIns(tokens, index)));
  }
  const startsCompoundWord = /^[a-z]/.test(word) && text[tokens[index].end] === "-";
  return !startsCompoundWord && isUnmarkedBoundary(createContext(upcoming));
}

function findMissionEnd(line, start, missionCount) {
  let depth = 0;
  for (let index = start; index < line.tokens.length; index += 1) {
    if (depth === 0 && index > start) {
      if (isInlineMarker(line, index, missionCount) || line.tokens[index].word === "•")
        return index;
      if (!line.isListItem && isBoundary(line, start, index)) return index;
    }
    depth = Math.max(0, depth + (BRACKET_DEPTHS.get(line.tokens[index].word) ?? 0));
  }
  return line.tokens.length;
}

/** Returns the index after an inline title such as "My rules:", or 0. */
function skipInlineTitle({ text, tokens }) {
  const colonIndex = tokens.slice(0, WINDOW_SIZE).findIndex(({ word }) => word === ":");
  return colonIndex > 0 && isTitle(text.slice(0, tokens[colonIndex].start)) ? colonIndex + 1 : 0;
}

function splitLine({ text, isListItem }) {
  const tokens = tokenizeText(text);
  const line = { text, tokens, isListItem };
  const missions = [];
  let start = skipLeadIns(tokens, skipInlineTitle(line));
  while (start < tokens.length) {
    const boundary = findMissionEnd(line, start, missions.length);
    const end = trimSignOffs(tokens, start, boundary);
    if (end > start) missions.push(text.slice(tokens[start].start, tokens[end - 1].end));
    start = skipLeadIns(tokens, boundary);
  }
  return missions;
}

/** Splits an answer into missions. Each is an exact substring of `text`, and they are in order. */
export function splitMissions(text) {
  return listContentLines(text)
    .flatMap(splitLine)
    .map((mission) => mission.replace(QUOTED_PATTERN, "$1"));
}
