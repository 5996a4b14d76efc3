// Words around and between missions. See ../phrases.js for the syntax of a phrase list.

import { joinPhrases } from "../phrases.js";
import { NOUN_VERBS, VERBS } from "./missionStarts.js";

// A word that is not a verb, or that follows a determiner or subject.
const NON_VERB = `((?<=(my|the|a|i|to|before|after|at) )|(?!${joinPhrases(VERBS, NOUN_VERBS)}( |$)))[^ ,]+`;
const ADVERB = "( (also|really|just|definitely|probably|still))?";
const GOALS = "(goals?|plan|rules?|missions?|habits?|list|tasks?|aims?|challenge|things?)";

/** "I want to" and its synonyms. */
export const INTENTIONS = `(i|we)${ADVERB} (want|need|have|plan|hope|intend|aim|promise|mean|ought) to,
  (id|i would)${ADVERB} (like|love|want)( to)?,
  i${ADVERB} (wanna|gotta|should|must|shall|might|could),
  (im|i am|were)${ADVERB} (going to|gonna|(planning|hoping|trying|aiming|looking|committing) to),
  (ill|i will)${ADVERB}, i${ADVERB} (want|need), ive got to, i commit to, im thinking( of| about)?,
  im planning on, i was (thinking( of| about)?|(hoping|planning|going) to), for me( [,])? (its|it would be),
  ive (been (meaning|wanting|trying)|always wanted|decided) to, (i want|id like) to be able to,
  (what|all) (i${ADVERB} (want|need)|id${ADVERB} like|im going)( to do)?( (each|every) day)? is,
  (my|the) ((main|first|second|third|next|last|other|daily) )?(${GOALS}|1) (is|are|would be|will be)( to)?`;

/** Trimmed from the start of a mission. */
export const LEAD_INS = `${INTENTIONS},
  (every ?day|each day|daily|every single day)(?= [,:]| i[dm]? | ill |$), for 75 days,
  (for|over|during) (the next|the|these|all|this|my) (75 days?( challenge)?|challenge),
  (want|need|going|plan|hope|try|id like) to, try and, wanna, gonna, to(?! dos?), ok(ay)?, so,
  well(?! \\w+ed| being), right(?= [,.]| so| i| ok|$), alright, all right, yes, yeah, yep, sure,
  oh, hi, hello, hey, like, maybe, perhaps, probably, definitely, basically, honestly, obviously,
  actually, anyway, just, please, of course, you know, i (think|guess|suppose|mean|reckon),
  (lets|let me) (see|think|say), lets, (can|could) i, (how|what) about, what else, first(ly)?(?! thing| \\d| hour| meal| aid),
  first (of all|off|up), second(ly)?(?= ,| i), (third|fourth|fifth)(ly)?(?= ,| i), secondly,
  thirdly, next(?! \\. js| days?), then, finally, lastly, last but not least, last(?= ,),
  after that, on top of that, 1 more thing, and, also, plus, but, as well as, &, \\+,
  (\\d|a few) things(?= [,:]), number \\d( is)?, thats (about |pretty much )?(it|all|everything)( for now| really)?, thanks,
  thank you(?! notes?| cards?)`;

/** Trimmed from the end of a mission. */
export const SIGN_OFFS = `and, (and )?then, also, too, as well, (?<!say |give )(please|thanks),
  etc, and so on, oh, so(?<! or so), i (think|guess|suppose), you know, yeah, ok(ay)?, maybe,
  (and|or) (stuff|something|whatever),
  thats (about |pretty much )?(it|all|everything)( for now| really)?, &,
  (?<!\\d |c |\\+ )(\\+|plus)`;

/** A heading, matched against a whole line or the text before a colon. */
export const TITLES = `(\\S+ ){0,4}(goals|rules|missions|habits|tasks|checklist|commitments|non negotiables|challenge)( (for|are|this) .*| \\d+)?,
  ((heres|here is|this is) )?(my|the|our) ((new|daily|morning|75 day) )*(list|plan|routine),
  (daily|morning|evening) (list|plan), (my )?75 (hard|soft|medium|days?)( list| plan)?,
  (daily )?to ?dos?( list)?, (heres )?what (i want|id like|im going) to do( (each|every) day)?`;

export const CONJUNCTIONS = "and, &, \\+, plus, also, as well as, but, /, -, –, —";

/** Conjunctions that separate missions whatever follows them. */
export const SEQUENCERS = `then, after that, and also, plus(?= an? | some ), finally, lastly,
  oh and, number \\d, (second|third|fourth|next)(ly)?(?= i[dm]? | ill ),
  like(?= ${joinPhrases(VERBS)} )(?<!(to|i|you|and|can|just|gonna|wanna) like),
  and ${joinPhrases(INTENTIONS)}`;

/** Words after which a phrase is unfinished, so that no mission can start. */
export const OPEN_ENDINGS = `a, an, the, my, your, our, his, their, some, any, each, every, no,
  not, 0, dont, never, cant, wont, didnt, or, nor, but, %, ^no excuses, and, &, \\+, /, :, -, –, —,
  x, ×, [£$€], of, to, for, with, without, from, into, within, under, self, at, by, about, than,
  per, as, like, if, when, while, before, after, until, because,
  (?<!(workout|steps|walk|run|miles|check|log) )in, (?<!(sunscreen|put it) )on, i, we, you, they,
  who, that, which, can, will, would, could, should, must, ill, id, just, only, really, always,
  either, also, actually, maybe, at least, very,
  (help|helps|let|lets|make|makes) (me|them|him|her|myself), (help|watch|let) (my |the )?[a-z]+,
  go, come, do, take, get, have, be, keep, start, stop, quit, avoid, limit, skip, finish,
  practi[sc]e, learn, make, hit, spend, try, track, log, play`;

/** Endings after which a word of NOUN_VERBS is a noun: "a long | walk", "piano | practice". */
export const NOUN_MODIFIERS = `long, short, quick, brisk, easy, gentle, light, an? hard, slow,
  good, little, proper, full, deep, cold, hot, warm, ice, lemon, plain, sparkling, more, less,
  enough, outdoor, indoor, power, bike, (?<!the |my )dog, meal, diet, eating, training, nutrition,
  gratitude, exercise(?<=the exercise), school(?<=the school), dogs, cats, cold water,
  (?<!fast |junk |fried )food, bullet, dream, bible, phone, video, cardio, strength, body, core,
  breath, weight, trail, nature, fiction, help, comic, development, improvement, audio,
  gym(?<!the gym), drink, drinking, ^(morning|evening|daily|home),
  (a|an|my|1|of) (morning|evening|afternoon|lunchtime|daily|nightly|home),
  (^|(of|do|my|minutes?|mins?) )(piano|guitar|violin|language|yoga|meditation|spanish|french)(?= (practice|study|work))`;

/** Phrases that qualify the mission before them. */
export const QUALIFIERS = `no (matter|excuses?|exceptions?|later than|less than|fewer than|wait|sorry),
  not (counting|including|just|even|on|in|at|too|before|after), even, especially, preferably,
  ideally, including, except, unless, whatever, whether, whenever, regardless, rain or shine,
  come rain, if, when, while, because, which, so that, or, such as, e\\.g\\., i\\.e\\., instead,
  rather, with, without,
  (at least )?1 (of (them|which)|outdoors?|indoors?|outside|inside|in the|at|must|has to), both,
  (make (it|that)|actually|i mean|sorry) \\d\\S*`;

/** Phrases of time, place or degree, which are no mission alone. */
export const ADVERBIALS = `(before|after|during|until|at(?! least| most)|by|on|in(?! bed)|for|from|when|once|as soon as)( ${NON_VERB}){1,5},
  (every|each)( ${NON_VERB}){1,2}, (once|twice|\\d+ times)( \\w+){0,2},
  first thing( ${NON_VERB}){0,3}, daily, everyday, morning and (night|evening), outside, outdoors,
  indoors, minimum, max, tops, at least, at most`;

/** Actions that only prepare for the verb after "and": "sit down and read". */
export const PREPARATIONS = `sit( down| still| quietly)?, lie down, go( out| outside| home)?,
  come home, try, get (up|out|outside|home), wake up, head out, step outside, stop, pause,
  slow down, stand up, rise, warm up, take, pick up a book`;

/** Verbs that can share the object of the verb after "and": "wash and fold the laundry". */
export const CHORES = `wash, plan, prep, cook, weigh, track, log, clean, tidy, fold, dry, eat, pack,
  iron, put, record, organi[sz]e, moisturi[sz]e, review, measure, serve, vacuum, dust, declutter`;

/** Words whose full stop does not end a sentence. */
export const ABBREVIATIONS = "dr, mr, mrs, ms, st, vs, approx, fl, incl";

/** Words whose full stop ends a sentence only before a capital letter or a digit. */
export const UNIT_ABBREVIATIONS = "oz, mins?, hrs?, secs?, gal, mi, pgs?, pp, max, etc";
