// Phrases that name photo days. See ../phrases.js for the syntax of a phrase list.

/** Indexed by weekday, from Sunday. */
export const WEEKDAY_PHRASES = [
  "sun(days?)?",
  "mon(days?)?",
  "tue(s|sdays?)?",
  "wed(s|nesdays?)?",
  "thu(r|rs|rsdays?)?",
  "fri(days?)?",
  "sat(urdays?)?",
];

export const WEEKDAY_GROUPS = [
  { weekdays: [1, 3, 5], phrases: "mwf" },
  { weekdays: [6, 0], phrases: "week ?ends?" },
  {
    weekdays: [1, 2, 3, 4, 5],
    phrases: "week ?(days?|nights?), work(ing)? ?days?, during the week",
  },
];

const EVERY = "(every|each|any)( single)?";
const ONE_PER = "(once|1|1 time|photo|picture|pic|selfie) (a|per|every|each|/)";

/** Tried in order. `interval` is in days. */
export const INTERVALS = [
  { interval: 14, phrases: "fortnight(ly)?, bi ?weekly, (every (other|2)|alternate) weeks?" },
  {
    interval: 2,
    phrases: `(every other|alternate|alternating) (days?|mornings?|evenings?|nights?), odd days,
      day on ([,] )?(1 )?day off`,
  },
  {
    interval: 7,
    phrases: `weekly, ${EVERY} week, ${ONE_PER} week, 1 x (a |per |/ )?week, week by week,
      (start|beginning) of the week`,
  },
  { interval: 30, phrases: `monthly, ${EVERY} month, ${ONE_PER} month` },
  {
    interval: 1,
    phrases: `daily, nightly, everyday, ${EVERY}( \\w+)? (day|morning|evening|night),
      ${ONE_PER} day, all (of )?(the )?(75( days)?|days|them), 7 days a week, always, all the time,
      day by day, (whole|entire|full) 75( days)?, ^(yes )?(in the )?(mornings|evenings)`,
  },
];

/** Days named by their position in the challenge. */
export const NAMED_DAYS = [
  { dayIndexes: [1, 75], phrases: "before (and|&|/) (an )?after" },
  {
    dayIndexes: [1],
    phrases: "first(?! thing), (the|at|^) ?(very )?(start|beginning), start(?= and| ,| &), today",
  },
  { dayIndexes: [38], phrases: "halfway, 0\\.5 way, middle, midpoint, midway" },
  { dayIndexes: [75], phrases: "last, final, end, finish, when im (done|finished)" },
  { dayIndexes: [1, 25, 50, 75], phrases: "milestones?" },
];

export const ORDINALS = `second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth`.split(/\s+/);

export const EXCEPTION_MARKERS = `except( for)?, but not, apart from, other than, excluding,
  besides, bar, save for, aside from, (?<=day |daily )but(?! only| just), minus,
  (but )?skip(ping)?(?! (the )?(photo|pic|it|that))`;

export const REFUSALS = `no(?! idea| opinion| clue| preference| problem), nope, nah, none, never,
  skip, pass, without, (rather|sooner) not,
  not (really|for me|interested|now|this time|at all|bothered|necessary|needed|keen|taking|doing),
  (dont|do not|wont) (really )?(want|need|like|do|take|bother|think so|be taking),
  im (good|fine|ok|okay), leave (it|that|them|the \\w+) out, forget (it|the),
  (absolutely|definitely|probably|prefer) not, (arent|isnt|not) (really )?(for me|my thing), hate, 0,
  not (into|a (big )?fan|comfortable|ready), lets not`;

/** Phrases that name no particular days, or that contain a refusal word and are no refusal. */
export const VAGUE_PHRASES = `(twice|[2-6] (times|days|x)|few times) (a |per |each |every )?(week|month|weekly),
  every (few|so often|now and)( \\w+)?, why not, not sure,
  (?<!not )(including|even)( on| at)? \\w+, [.]`;

/** "days 1, 5 and 10", "5, 10, 15", "7th and 14th day" and "the 75th". */
export const DAY_NUMBER_LISTS = `days?(( (and|then|[,&/])){0,2} \\d+(?! (at|on) the| [ap]m))+,
  ^\\d+(( (and|[,&/])){0,2} \\d+)+, (\\d+ ((and|the|[,]) ){0,3}){1,12}(?<!(for|next|all) \\d+ )day,
  (?<!(for|over) )the \\d+(?! days)`;

/** Phrases that only restate where a series starts and ends by default. */
export const DEFAULT_SERIES_BOUNDS = `(until|till|to) the end,
  (starting|beginning|from)( from| on| with)? (today|now|day 1(?! to)|the (start|beginning|first day))`;
