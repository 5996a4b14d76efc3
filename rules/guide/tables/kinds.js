// Keywords for each mission kind. See ../phrases.js for the syntax of a phrase list.

export const EXERCISES = `work ?outs?, working out, exercis(es?|ing), excercise, gym, cardio, hiit,
  cross ?fit, wod, tabata, circuits?, boot ?camp, calisthenics, aerobics, zumba, barre, pilates,
  yoga, tai chi, sun salutations?, stretch(es|ing)?, mobility, foam roll(ing|er)?, physio,
  strength, conditioning, (weight|power) ?lifting, weights, (weight|resistance|interval) training,
  resistance bands?, lift(ing)?, kettlebells?, dumbbells?, barbells?, deadlifts?, bench press,
  (push|press|pull|sit|chin) ?ups?(?! straight), squats?, lunges?, burpees?, crunches, planks?,
  planking, abs?, leg day, jumping jacks, star jumps, (jump|jumping|skip|skipping) rope, runs?,
  running, parkrun, jog(s|ging)?, sprints?, marathon, walk(s|ing)?, stroll, hik(es?|ing),
  ruck(ing)?, swim(s|ming)?, laps, cycl(e|ing), bik(e|ing), bicycle, spin class, spinning, peloton,
  zwift, row(ing|er)?, erg, treadmill, elliptical, cross trainer, stair ?master, climbing,
  bouldering, (kick)?boxing, martial arts, karate, judo, jiu jitsu, bjj, taekwondo, muay thai,
  danc(e|ing), ballet, tennis, padel, pickleball, badminton, football, soccer, basketball, netball,
  volleyball, rugby, hockey, golf, surf(ing)?, ski(ing)?, skat(e|ing), kayak(ing)?,
  paddle ?board(ing)?, sports?, fitness, roller ?blad(e|ing), turbo trainer, gymnastics, cricket,
  lacrosse, baseball, softball, wrestling, sparring, fencing, frisbee, canoe(ing)?,
  trampolin(e|ing), hyrox, f 45, orange ?theory, body ?pump, plyometrics, handstands?, wall sits?,
  dead hangs?, glutes?, curls, hula hoop(ing)?, trek(king)?, (upper|lower) body, emom, amrap,
  hoops, qi ?gong, (water|aqua) (aerobics|polo), step class, horse ?(back )?riding, rehab,
  physical therapy, \\d a side`;

export const FOODS = `foods?, meals?, snacks?, sugars?, sugary, sweets, sweeteners?, candy,
  chocolates?, desserts?, puddings?, cakes?, biscuits?, cookies?, pastr(y|ies), do(ugh)?nuts?,
  ice cream, treats, crisps, chips, fries, pizzas?, burgers?, junk, take ?aways?, takeouts?,
  mcdonalds, deliveroo, doordash, uber eats, bread, pasta, rice, carbs?, carbohydrates?, gluten,
  wheat, (whole)?grains?, dairy, cheese, milk, meat, beef, pork, chicken, fish, eggs?, nuts, beans,
  oats, oatmeal, porridge, yogh?urt, salt, fib(re|er), protein, fruits?, veg, veggies?,
  vegetables?, greens, salads?, apples?, bananas?, oranges?, (water)?melon, [a-z]*berries,
  carrots?, broccoli, spinach, kale, avocados?, lentils, tofu, smoothies?, juices?, sodas?, colas?,
  coke, (fizzy|soft|energy|sweet) drinks?, coffees?, caffeine, lattes?, tea, alcohol(ic)?, booze,
  beers?, wine, starbucks, kfc, lollies, sarnies, butter, flour, seed oils?, bacon, cereals?, soup,
  sandwich(es)?, cider, lager, ales?, rum, tequila, champagne, vodka, gin, whiske?y, prosecco,
  lemonade, red bull, espressos?, milkshakes?, pepsi, dr pepper, nachos, tacos?, muffins?,
  brownies?, cupcakes?, croissants?, bagels?, pancakes?, waffles?, pies?, popcorn, haribo, gummies,
  kebabs?, hot dogs?, noodles, potato(es)?, sausages?, steak, syrup, honey, sauces?, liquor,
  spirits, cocktails?`;

const DETERMINER = "(the|my|our|a|an|some|all the|all my)";

/** The earliest keyword in a mission decides its kind. Of two at one index, the longer wins. */
export const KIND_KEYWORDS = {
  workout: `${EXERCISES}, move my body, (get|keep) moving, (be|stay|get|keep) active,
    active minutes, physical activity, (break a|work up a) sweat,
    close (all )?(my|the) (\\w+ )?rings, step (count|goal|target), my steps,
    (take|climb|use) the stairs, flights of stairs, play squash, couch to 5 k, c 25 k,
    (in|to) the pool, heart rate, my pt`,
  water:
    "water, h2o, hydrat(e|ed|ion|ing), fluids, nalgenes?, hydro ?flasks?, stanley( cups?)?, (oz|ounce) (tumbler|jug|flask)s?, agua, 💧, 💦",
  mindful: `medit?at(e|es|ion|ions|ing), mindful(ness)?, breath(e|s|ing|work)?, pranayama,
    body scan, yoga nidra, zazen, vipassana, headspace, calm app, insight timer, pray(ers?|ing)?,
    rosary, devotion(al)?s?, chant(ing)?, mantras?, affirmations?, visuali[sz](e|ation|ing),
    gratitude, grateful, thankful, journal(l?ing)?, reflect(ion|ing)?, silence, stillness,
    quiet time, (sit|sitting|be) (still|quiet|quietly), walking meditation, grounding, zen, tm,
    blessings, loving kindness, being present, sala[ht], dhikr, contemplat(e|ion), 🧘,
    sit with (my|the) (thoughts|feelings|breath), waking up app, \\d good things`,
  photo: `photos?, photograph(s|y)?, pictures?(?! my| yourself), pics?, selfies?, snapshots?,
    (gym|workout|body|fitness) (selfie|photo|pic),
    (progress|body|mirror) (videos?|shots?|clips?|snaps?),
    (film|video|capture|document) (myself|my progress), video (diary|journal),
    (record|film|take|shoot|make|capture) (\\S+ ){0,4}(video|clip|vlog|time ?lapse), 📸, 📷, 🤳`,
  reading: `(re)?read(s|ing)?, audio ?books?, audible, kindle, e ?books?, paperbacks?, hardbacks?,
    non ?fiction, bible, scriptures?, quran, koran, torah, psalms?, newspapers?,
    bedtime stor(y|ies), blinkist, 📖, 📚`,
  diet: `${FOODS}, diet(ing)?, eat(s|ing)?, snacking, nutrition, calories?, k?cals?, macros?,
    deficit, keto, paleo, vegan, vegetarian, pescatarian, carnivore, plant based, meatless,
    whole 30, portions?, fasting, fast (for|until|from|between|\\d+),
    (hours?|hr|h|intermittent) fast, omad, myfitnesspal, weight watchers, slimming world, sober,
    sobriety, teetotal, stay dry, (no|stop|quit|dont|not|avoid|give up) drink(s|ing)?, drink less,
    home ?(cooked|made),
    (cook|pack|bring|skip|skipping|healthy|have) ((?!water)\\w+ ){0,3}(breakfast|lunch|dinner),
    cook at home, no (pop|seconds|sweet \\w+|ordering in|delivery), (second|extra) helpings?,
    kitchen close[sd], 5 a day, (over|binge )eat(ing)?, grazing, (\\d|an?) (treat|drinks), ^fast,
    restaurants?, dining out, vending machines?, drive (thru|through)`,
  // Phrases in which another kind's keyword has a different meaning.
  other: `(?<!(of|drink|more|\\d \\S+) )water(ing)? (the|my|our|all the|all my),
    ^water (\\w+ )?(tomatoes|herbs|roses|seedlings|plants|trees|allotment),
    water (house ?)?(plants?|garden|flowers|lawn),
    (cold|ice|hot) water (showers?|face|plunge|dip|therapy|bath|immersion),
    (dogs?|cats?|pets?) water, (save|waste less|use less) water, water bill, feed ${DETERMINER},
    wash my face,
    run ${DETERMINER} (\\w+ ){0,2}(stand ?up|check|review|workshop|session with|load|bath|dishwasher|washing|laundry|errand|business|meeting|tests?|vacuum|hoover|backup|numbers|reports?|script|shop|scan|wash|campaign|blog|payroll),
    run (errands|through|payroll), running late, walk (through|away), work out (how|what|why),
    work out ${DETERMINER} (?!moment|legs|arms|abs|core|body|upper|lower|day|\\d|hour|little|bit)[a-z]+,
    ^(clean|tidy|wash|fix|repair|empty|sell|declutter|organi[sz]e|book) ${DETERMINER}, bird bath,
    make (\\S+ ){0,3}(coffee|tea) for,
    (vocal|voice|singing|grammar|maths?|piano|guitar|writing|drawing|coding|typing|brain|memory|eye|language) (exercises?|training|workouts?),
    (dog|puppy|ear|potty|sleep) training, train ${DETERMINER} (dog|puppy|brain|ear|memory),
    (pack|wash|lay out) ${DETERMINER} (gym|workout|running), (knit|crochet) (\\S+ ){1,2}rows?,
    (edit|delete|sort|organi[sz]e|back up|print|draw|paint|sketch) (\\S+ ){0,3}(photos?|pictures?),
    watch(ing)? (\\S+ ){0,2}(football|sports?|tennis), surf(ing)? the (web|internet),
    (no|stop|dont) read(ing)?, sight read(ing)?, school run, blood sugar, candy crush,
    exercise (patience|restraint|caution|my (brain|mind)), stretch my (budget|mind|brain),
    silence (my|the), lift (\\w+ ){1,2}(mood|spirits), stretch (\\w+ ){1,2}comfort zone,
    exercise my (french|spanish|german|italian|creativity|memory|willpower)`,
};

/** Consulted only if no keyword above matches. */
export const WEAK_KIND_KEYWORDS = {
  workout: `train(ing)?, move(?! [£$€]| money), movement, ride, spin, climb, core, reps, sweat,
    steps, skipping, skip for, lengths, stairs, 🏃, 🚶, 🚴, 🏊, 🏋, 💪`,
  water: "drink(ing)?, sip, chug, bottles?, glasses",
  mindful: "quiet(ly)?, calm, relax(ation|ing)?, unwind, (be|stay) present, intentions?, 🙏",
  photo: "snap, vlog",
  reading: "books?(?! (a|an|my|the|1) (?!day|week|month|night)), novels?, chapters?, articles?",
  diet: "breakfast, lunch, dinner, servings, processed, fried, 🥗",
  other: `writ(e|ing), draft, edit, draw(ing)?, sketch(ing)?, paint(ing)?, colou?r(ing)?, fill,
    translate, polish, morning pages, work on, clean, tidy, wash, save, call, (catch|take) the`,
};

/** The kind that a unit implies when no keyword matches: "three litres a day". */
export const UNIT_KINDS = { ml: "water", km: "workout", steps: "workout", pages: "reading" };

/** Phrases that say when, where or about what, and so do not name the activity. */
export const CONTEXT_PHRASES = `(after|before|during|while|whilst|when|until|about|instead of|rather than|post|pre)(?! and|( an?| my)?( daily)? (photo|pic|selfie)) ((i|im|my|the|a|an|each|every|any|morning|evening|daily) ){0,3}[a-z]+,
  on the train, (at|by|over) (breakfast|lunch|dinner|meals?), ^at the gym(?= [a-z]),
  (with|over) (my |a )?(morning )?(coffee|tea)`;
