// Phrases that ask for each policy. See ../phrases.js for the syntax of a phrase list.

const SPARE_DAYS = `(grace|skip|free|cheat|rest|off|spare|sick|buffer|bonus|forgiven|forgiveness) days?`;
const PASSES = `(free )?pass(es)?, skips, freebies?, mulligans?, lives, lifelines?, strikes,
  jokers?, (free|spare|allowed) (miss(es)?|skip|slips?),
  (second )?chances?, slip ?ups?, (?<!if i (take|have) \\w+ )days? off`;

export const POLICY_PHRASES = {
  grace: `grace, forgiv(e|en|ing|eness), ${SPARE_DAYS}, ${PASSES},
    let (it|that|them|\\d+|me) (\\w+ )?(slide|go|off|pass),
    (allow|allowed|permit|excuse)( me)?( up to| to miss)? (\\d+|a few|some), allowance,
    \\d+ misses, \\d (miss|slips?|(bad|missed) days?) (is|are) (fine|ok|okay|alright),
    after [2-9] (missed|skipped) days,
    give me \\d(?= (days? )?(and|then|before|[,])), dont (punish|penali[sz]e), safety net, buffer,
    gr[ae]ys, graze,
    (let me|i can|can i|i get to|ok to|okay to|allowed to|allow me to) (miss|skip),
    (misses|days?) allowed, up to \\d+, (go|take it) easy, be (kind|gentle|nice|lenient), leniency,
    mercy, slack, leeway, wiggle room, give me a break, no (big deal|penalty),
    (still counts?|count it anyway), overlook, ignore it, pardon, excuse (it|me),
    (dont|doesnt|shouldnt|wont|not) (count|hold)( it| that)? against me`,
  freeze: `freez(e|es|ing), frozen, paus(e|es|ed|ing), on hold, suspend,
    (hold|keep|save) my (place|spot), hold my progress, (from|at|in) the same (place|spot|point),
    stop the clock, extend(s|ed)?, extension, postpone, delay,
    (add|tack|stick|put)(s|ed)? (\\S+ ){0,5}(on|to|at|onto) the (end|finish|back), ta(ck|g) (it|1|them) on,
    add (on )?(an?|another|\\d+|the|that|extra|more)( extra| more| missed)? days?,
    (an|1) extra day, add (it|1|them) on,
    (pick|picks|carry|continue|resume|start|go on|keep going)( \\w+){0,4} where i, resume,
    stay (where i am|put),
    (push|move|shift|slide|bump)(es|s)? (\\w+ ){0,3}(finish|end|deadline|date),
    (push|shift)(es|s)? (it|everything|things)( all)? (back|out|by),
    (finish|end)( date| line)? (just )?(moves|shifts|slips|gets pushed),
    (repeat|redo|retry) (the|that|it)(?! whole| all| entire| challenge),
    (do|try) (the|that)( same)? day (again|over), same day, make (it|the day) up,
    make up (for )?(it|the|that), waits? for me, longer$, (finish|end) (a|1) day later,
    pick (it )?(back )?up, catch up, hold it, on ice, dont count (it|th(e|at) day),
    roll (it )?over, (trail|challenge) (should )?waits?, (day|take|takes|run|runs) longer,
    dont move me (forward|on), (continue|pick up) (tomorrow|the next day)`,
  reset: `re ?sets?, resetting, re ?start(s|ing)?,
    (start|starts|starting|begin|begins) (\\w+ ){0,3}(over|again|afresh|anew|fresh),
    from (scratch|0|the top|the beginning|the start|day 1),
    (back|return) (to|at|on) (the )?(very )?(start|beginning|0|day [01]|1|first day), square 1,
    ^day 1$, day 1 again, (to|at) (day [01]|0),
    (wipe|erase|clear|scrap|lose) (it|my|all|the|everything), clean slate, fresh start,
    (do|redo) (it all|the (whole|entire) (thing|challenge)), all or nothing, hard ?core, hard mode,
    strict, no (mercy|second chances), be (tough|harsh|brutal), 0 tolerance, the hard way,
    (original|official|classic) rules, send me back(?! an?| \\d)`,
};

/** Phrases that ask for grace only when no other policy is named. */
export const WEAK_GRACE_PHRASES = "keep going, carry on, move on, keep my streak";

/** Phrases that show that the speaker has not decided. */
export const UNDECIDED_PHRASES = `not sure, dont know, dunno, no idea, cant decide, either,
  difference`;

/** Numbers that are not an allowance: "day 1", "if I miss one", "over the 75 days". */
export const NON_ALLOWANCE_NUMBERS = `(day|square|the|that|this|which|than) \\d+(?! (grace|free|skip)),
  75, the grace 1, \\d+ means, (if|when|whenever) i (miss|skip) 1`;
