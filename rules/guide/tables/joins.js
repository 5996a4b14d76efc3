// Exceptions to splitting. A boundary is cancelled if the mission so far ends with a phrase of
// `before` and the text that follows starts with a phrase of `after`. In each `example`, "|" marks
// the cancelled boundary. See ../phrases.js for the syntax of a phrase list.
import { joinPhrases, NUMBER } from "../phrases.js";
import {
  ADVERBIALS,
  CHORES,
  NOUN_MODIFIERS,
  OPEN_ENDINGS,
  PREPARATIONS,
  QUALIFIERS,
} from "./connectives.js";
import { FOODS } from "./kinds.js";
import {
  ACTIVITIES,
  AMOUNT,
  COMMON_OBJECTS,
  NOUN_VERBS,
  VERBLESS_MISSIONS,
  VERBS,
} from "./missionStarts.js";
import { UNIT } from "./units.js";

const ANYTHING = "\\S*";
const MINUTES = "(min(ute)?s?)";
const HOURS = "(h|hrs?|hours?)";
const PER_DAY = "( (each|minimum|at least|or more|max|total|daily|(a|per|every) day))?";
const FOOD = `([a-z]+ )?${joinPhrases(FOODS)}`;
const VERB = joinPhrases(VERBS, NOUN_VERBS);
const WITHOUT_AMOUNT = `(?!.*(\\d|an? ${UNIT}\\b))`;
const NOT_A_CLAUSE = `(?!(${VERB}|no|less|more|0) )`;

/** Apply at any boundary but the end of a sentence. */
export const GENERAL_JOINS = [
  { example: "run a mile|, rain or shine", before: ANYTHING, after: QUALIFIERS },
  {
    example: "after dinner|, go for a walk",
    before: `^${joinPhrases(ADVERBIALS)}( [,])?`,
    after: ANYTHING,
  },
  {
    example: "write a poem| and share it",
    before: ANYTHING,
    after: `${VERB} (about |on )?(it|them|there)`,
  },
  {
    example: "hike for an hour| and twenty minutes",
    before: HOURS,
    after: `\\d+ ${MINUTES}(?! of)`,
  },
  {
    example: "an hour| and twenty minutes of yoga",
    before: `(?<!for \\S+ )${HOURS}`,
    after: `\\d+ ${MINUTES}`,
  },
  {
    example: "read ten pages no wait| twenty pages",
    before: "no wait, i mean, make (it|that)",
    after: ANYTHING,
  },
  {
    example: "workout|, 45 minutes",
    before: `^(?!no )${WITHOUT_AMOUNT}.+`,
    after: `(at least |about )?(${NUMBER}|an) (${MINUTES}|${HOURS})${PER_DAY}$`,
  },
  {
    example: "run|, walk or cycle for an hour",
    before: `^${VERB}( [,])?`,
    after: `${VERB} or ${VERB}`,
  },
  { example: "read|, ten pages", before: "^read(ing)?( [,])?", after: `\\d+ pages${PER_DAY}$` },
  {
    example: "run|, 5 km",
    before: "^(walk|run|swim|cycle)( [,])?",
    after: `\\S+ (km?|miles?)${PER_DAY}$`,
  },
  {
    example: "water|, 3 litres",
    before: "^(drink|(drink )?water)( [,])?",
    after: `\\S+ (m?l|lit(re|er)s?|oz|gallons?)${PER_DAY}$`,
  },
];

export const COMMA_JOINS = [
  {
    example: "no sugar|, caffeine",
    before: `^(no|avoid|cut out|give up|eat|skip|quit)( \\S+)* ${joinPhrases(FOODS)}`,
    after: `${NOT_A_CLAUSE}${FOOD}`,
  },
];

export const CONJUNCTION_JOINS = [
  { example: "sit down| and read", before: `^${joinPhrases(PREPARATIONS)}`, after: ANYTHING },
  { example: "wash| and dry the dishes", before: `^${joinPhrases(CHORES)}`, after: CHORES },
  {
    example: "feed| and walk the dog",
    before: "^(feed|brush|empty|check)",
    after: `${VERB} (the|my)`,
  },
  { example: "eat between 12| and 8 pm", before: "between \\S+( [ap]\\.?m\\.?)?", after: ANYTHING },
  {
    example: "do my morning| and evening skincare",
    before: "(my|the|an?) morning(?<!in the morning)",
    after: "evening",
  },
  { example: "a litre| and a half of water", before: UNIT, after: `0\\.\\d+(?! ${UNIT}( |$))` },
  { example: "strength| and conditioning", before: "strength", after: "conditioning" },
  { example: "nothing| but water", before: "nothing", after: ANYTHING },
  { example: "brush| and floss", before: "brush", after: "floss" },
  { example: "log what I eat| and drink", before: "food, i [a-z]+", after: "drink$, spend$" },
  { example: "rest| and relax", before: "rest, warm up", after: "relax, recover, cool down" },
  { example: "read| and write in French", before: "read, speak", after: "write (in [a-z]+$|for)" },
  { example: "drink only tea| and water", before: "tea, coffee, milk", after: "water$" },
  {
    example: "30 minutes of yoga| and stretching",
    before: `(of|do|some|${MINUTES}) ([a-z]+ )?${joinPhrases(ACTIVITIES)}`,
    after: `${WITHOUT_AMOUNT}(?!${VERB}( (?!ups)|$))${joinPhrases(ACTIVITIES)}`,
  },
];

/** Apply where neither punctuation nor a conjunction marks the boundary. */
export const UNMARKED_JOINS = [
  { example: "go for a| run", before: OPEN_ENDINGS, after: ANYTHING },
  {
    example: "never skip my 45 minute| workout",
    before: `(?<!(run|walk|swim|cycle|jog|for) )\\S*\\d (minute|min|hour|hr|m|mile|km?)( \\d+)?`,
    after: "walk, run, ride, swim, jog, hike, row, workout, stretch",
  },
  { example: "by noon drink| 2 litres", before: "(?<!an? )(drink|read)", after: AMOUNT },
  { example: "7+ hours| sleep", before: HOURS, after: "sleep$" },
  { example: "a long| walk", before: NOUN_MODIFIERS, after: NOUN_VERBS },
  {
    example: "read a personal finance| book",
    before: `(an?|my|1|of|no|some)( [a-z]+){0,2} (?!(${joinPhrases(COMMON_OBJECTS, FOODS)}|${UNIT})$)[a-z]+`,
    after: `${joinPhrases(NOUN_VERBS, "hold, sit, talk, use, drink, log, visit, hug, start, look")}($| (and|then|${VERB}|${joinPhrases(ADVERBIALS)}$(?<!for \\d.*)))`,
  },
  {
    example: "a 30 minute| walk",
    before: `(^|(an?|\\d|x|do|take|get|drink|go for|go on) )${AMOUNT}(?<!steps|pages|ups|squats|words)( and 0\\.5)?`,
    after: `${NOUN_VERBS}, ${VERBLESS_MISSIONS}, read$, tidy, clean`,
  },
  {
    example: "scales| practice before school",
    before: `(?<!^)(?!${UNIT}$)[a-z]+, ^(?!${VERB}$)[a-z]+`,
    after: `(practice|work)($| (and|${joinPhrases(ADVERBIALS)}$)(?<!work on.*))`,
  },
  {
    example: "eat| clean",
    before: "eat(ing)?, stay, keep( [a-z]+){1,2}",
    after: "clean, clear, tidy",
  },
  {
    example: "hit my step| count",
    before: "step, word, calorie, time, sight",
    after: "count, limit, read",
  },
  {
    example: "wake| up at 6",
    before: "wake, daily, quick, turn, put, switch, fall, \\d",
    after: VERBLESS_MISSIONS,
  },
  { example: "say| no to sugar", before: "^(say|eat|drink|buy|use|watch|consume)", after: "no" },
  {
    example: "do something| I want to do",
    before: "what, things?, so, where, something",
    after: "i[dm]?, ill",
  },
  { example: "two| 45 minute workouts", before: "^\\d+, (do|complete) \\d+", after: AMOUNT },
  {
    example: "read 10 pages| 30 minutes before bed",
    before: ANYTHING,
    after: `${AMOUNT} (before|after|earlier|later|each|long)(?<!(steps|pages) \\w+)`,
  },
  {
    example: "two workouts| 45 minutes a day",
    before: ANYTHING,
    after: `\\S+ (${MINUTES}|${HOURS})${PER_DAY}$`,
  },
];
