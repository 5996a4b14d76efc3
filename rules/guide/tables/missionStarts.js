// Words with which a mission can start. See ../phrases.js for the syntax of a phrase list.
import { NUMBER } from "../phrases.js";
import { EXERCISES } from "./kinds.js";
import { UNIT } from "./units.js";

/** Words that are nearly always verbs. */
export const VERBS = `abstain, add, aim, answer, apply, arrive, ask, attend, avoid, bake, be,
  breathe, bring, brush, build, buy, catch, chew, choose, clean, clear, close, complete,
  compliment, compose, connect, consume, cook, count, create, crochet, cut, declutter, dedicate,
  delete, ditch, do, donate, draw, drink, eat, edit, eliminate, empty, enjoy, express, feed, fill,
  find, finish, fix, floss, focus, fold, follow, get, give, go, have, help, hit, hold, hoover, hug,
  hydrate, keep, knit, lay, learn, leave, limit, listen, log, look, lose, maintain, make, meditate,
  meet, memori[sz]e, moisturi[sz]e, move, organi[sz]e, pack, pay, perform, photograph, pick, play,
  practise, pray, prepare, publish, put, quit, reach, read, recite, reduce, reflect, refill,
  rehearse, relax, remember, reply, revise, save, say, see, send, sew, shoot, sing, sit, skip,
  smile, snap, solve, sort, speak, spend, stand, start, stay, stick, stop, swap, sweep, switch,
  take, talk, teach, tell, thank, tidy, track, try, turn, unplug, update, use, vacuum, visit,
  visuali[sz]e, volunteer, wake, wash, watch, wear, weigh, wind, wipe, write, achieve, allow,
  begin, burn, carry, change, charge, chat, collect, contact, cuddle, decrease, drive, drop, dust,
  earn, explore, greet, grow, hang, improve, increase, invest, iron, join, jot, measure, mop,
  note(?= \\d| down| my), notice, prioriti[sz]e, push(?! ups?), recycle, remove, repeat, replace,
  resist, sell, share, shave, sip, soak, submit, tackle, think(?= of| about), unload, unwind,
  weed(?= the)`;

/** Words that are verbs in "walk the dog" and nouns in "a long walk". */
export const NOUN_VERBS = `bike, book, call, check, climb, code, cycle, dance, email, exercise,
  fast, film, garden, hike, jog, journal, jump, lift, list, meal prep, message, nap, paint, phone,
  plan, plank, post, practice, prep, record, rest, review, ride, ring, row, ruck, run, set, shower,
  sketch, sleep, study, stretch, swim, text, train, walk, water, work, workout`;

export const NEGATIONS = "no, dont, do not, not, never, zero, 0, nothing, less, fewer";

/** Nouns that are a whole mission in a list such as "gym, skincare, Duolingo". */
export const ACTIVITIES = `${EXERCISES}, meditation, mindfulness, breathwork, prayers?, gratitude,
  affirmations, journall?ing, reading, writing, drawing, studying, revision, homework, coding,
  cooking, cleaning, flossing, skin ?care, vitamins, supplements, creatine, sunscreen, duolingo,
  anki, wordle, piano, guitar, steps, hydration, (clean|healthy) eating, (intermittent )?fasting,
  diet, keto, sleep, chapter, lesson, early nights?, selfie, photo, inbox 0`;

/** Phrases without a verb that start a mission even with no punctuation before them. */
export const VERBLESS_MISSIONS = `(in )?bed (by|before), (up|asleep|awake) (by|before|at) \\d\\S*,
  lights (out|off), (phone|screens?) (off|away|down), cold (showers?|plunge), ice bath,
  (daily )?progress (photos?|pics?|pictures?)`;

export const ACTIVITY_MODIFIERS = "an?, some, more, daily, morning, evening, long, short, quick";

/** Nouns that start with a word of VERBS or NOUN_VERBS. */
export const COMPOUND_NOUNS = `fast food, take (aways?|outs?)(?! the| my), sit ups, rest days?,
  phone calls, make up(?! for| my| the), work emails?, water bottle`;

const HEDGE = "((at least|about|around|only|max|under|like) )?";

export const AMOUNT = `${HEDGE}((an? )?${NUMBER}( k)?|an?) (${UNIT}|k)`;
export const COUNT = `${HEDGE}([£$€] )?${NUMBER} [a-z]+`;
export const COUNTED_MISSIONS = "\\d (\\d+ min(ute)? )?(workouts|walks|meals)";

/** Openings of a mission that are still waiting for their amount: "get through| ten pages". */
export const AMOUNT_VERBS = `(read|walk|write|drink)(?! (the|an?|my|more|in) ),
  get (in|through|up to), aim, (fit|squeeze|put) in,
  (?!(meditate|floss|journal|stretch|pray|gym|yoga)$)[a-z]+$`;

/** Nouns that usually end a phrase, so that a verb after them starts a new mission. */
export const COMMON_OBJECTS = `bed, teeth, face, room, desk, house, kitchen, dishes, laundry, dog,
  cat, plants, water, book, chapter, bible, journal, photo, picture, pic, selfie, walk, run, swim,
  shower, vitamins, meds, friend, mum, mom, dad, sister, brother, family, kids, diet, exercise,
  yoga, tv, media, screens, smoking, drinking, snacking, reading, meditation, homework, breakfast,
  lunch, dinner, day`;
