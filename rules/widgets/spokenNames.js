import { distance } from "fastest-levenshtein";
import { normalizeMissionText } from "../challenge/missions.js";

// Words that do not tell one mission from another.
const STOP_WORDS = new Set(
  `a an and as at by cairnlight complete daily day did do done each every for i in is it log mark
   me mission my no not of off on or out please the tick to today with`.split(/\s+/),
);

const NUMBER_WORDS = `zero one two three four five six seven eight nine ten eleven twelve`.split(
  " ",
);

const KIND_WORDS = {
  workout: ["workout", "work", "exercise", "train", "gym", "sport"],
  water: ["water", "drink", "drank", "hydrate"],
  mindful: ["mindful", "mindfulness", "meditate"],
  photo: ["photo", "picture", "pic", "selfie"],
  reading: ["read", "book"],
  diet: ["diet", "eat", "ate", "food", "meal"],
  other: [],
};

const SUFFIX_PATTERN = "(?:ing|ion|ed|es|e|s)";
const MIN_STEM_LENGTH = 3;
const MIN_MISSPELLING_LENGTH = 5;

/** Splits `text` into lower-case words without accents. native/MissionQuery.swift does the same. */
function splitWords(text) {
  const plainText = normalizeMissionText(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC");
  return plainText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

function isKeyword(word) {
  return !STOP_WORDS.has(word) && !/^[a-z]$/.test(word);
}

/** An amount cannot name a mission by itself: "ten push-ups" is not "read ten pages". */
function isAmountWord(word) {
  return NUMBER_WORDS.includes(word) || /^(\d+|min(ute)?s?|hours?|half)$/.test(word);
}

function toStem(word) {
  const stem = word.replace(new RegExp(`${SUFFIX_PATTERN}$`), "").replace(/([a-z])\1$/, "$1");
  return stem.length >= MIN_STEM_LENGTH ? stem : word;
}

/** Matches each of `words` in any inflection. For no words it matches only the empty string. */
function buildPattern(words) {
  const stems = [...new Set(words.map(toStem))];
  // "+" admits a doubled final letter, as in "running".
  const alternatives = stems.map((stem) => `${stem}+`).join("|");
  return stems.length > 0 ? `^(?:${alternatives})${SUFFIX_PATTERN}?s?$` : "^$";
}

function listNameWords(text) {
  return splitWords(text).filter((word) => isKeyword(word) && !isAmountWord(word));
}

/**
 * Builds the regular expressions for a word of the mission's text and for a word of its kind.
 * Siri's query evaluates them too, so they use only syntax common to JavaScript and ICU.
 */
export function buildNamePatterns({ spokenText, kind }) {
  return {
    textPattern: buildPattern(listNameWords(spokenText)),
    kindPattern: buildPattern(KIND_WORDS[kind]),
  };
}

function scoreExactWords(mission, spokenWords) {
  const { textPattern, kindPattern } = buildNamePatterns(mission);
  const countMatches = (pattern) =>
    spokenWords.filter((word) => new RegExp(pattern, "u").test(word)).length;
  return 2 * countMatches(textPattern) + countMatches(kindPattern);
}

function scoreMisspelledWords(mission, spokenWords) {
  const missionWords = [...listNameWords(mission.spokenText), ...KIND_WORDS[mission.kind]];
  const isMisspelling = (word, missionWord) =>
    Math.max(word.length, missionWord.length) >= MIN_MISSPELLING_LENGTH &&
    distance(word, missionWord) === 1;
  return spokenWords.filter((word) => missionWords.some((other) => isMisspelling(word, other)))
    .length;
}

/** Lists the missions that `name` fits best: one if it is clear, several or none if it is not. */
export function matchMissionName(name, missions) {
  const spokenWords = listNameWords(name);
  const scoreFunctions = [
    ({ spokenText }) => Number(normalizeMissionText(spokenText) === normalizeMissionText(name)),
    (mission) => scoreExactWords(mission, spokenWords),
    (mission) => scoreMisspelledWords(mission, spokenWords),
  ];
  for (const scoreMission of scoreFunctions) {
    const scores = missions.map(scoreMission);
    const bestScore = Math.max(...scores);
    if (bestScore > 0) return missions.filter((_, index) => scores[index] === bestScore);
  }
  return [];
}
