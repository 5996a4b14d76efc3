import { sumAmounts } from "../challenge/amounts.js";
import { toLocalDate } from "../dates.js";
import { countMinutesBetween, SAMPLE_TYPES, SAMPLE_UNITS } from "./samples.js";
import { countAddedMinutes, groupOverlappingSessions } from "./sessions.js";

// A session is a second recording of decided sessions unless this fraction of it is new.
const MIN_NEW_FRACTION = 0.5;
const MILLILITRES_PER_SERVING = { glasses: 250, cups: 250 };

/** A session is written when it ends, so one that spans midnight belongs to its end date. */
function getSampleDate({ type, startAt, endAt }) {
  return toLocalDate(new Date(type === "water" ? startAt : endAt));
}

function groupSessions(undecidedSessions, decidedSessions) {
  const newSessions = undecidedSessions.filter(
    (session) => countAddedMinutes([session], decidedSessions) > session.value * MIN_NEW_FRACTION,
  );
  return groupOverlappingSessions(newSessions).map((samples) => ({
    samples,
    value: countAddedMinutes(samples, decidedSessions),
  }));
}

/** Returns true if two apps wrote the same drink. One app can log two equal drinks at once. */
function isSameDrink(first, second) {
  return (
    first.origin !== second.origin &&
    Math.abs(first.value - second.value) < 1 &&
    Math.abs(countMinutesBetween(first.startAt, second.startAt)) < 1
  );
}

function groupDrinks(undecidedDrinks, decidedDrinks) {
  const samples = [];
  for (const drink of undecidedDrinks) {
    const isDuplicate = (other) => isSameDrink(drink, other);
    if (!decidedDrinks.some(isDuplicate) && !samples.some(isDuplicate)) samples.push(drink);
  }
  return [{ samples, value: sumAmounts(samples) }];
}

/**
 * Lists the suggestions for `date`, each { type, value, samples }: one per session and one for all
 * water. `decidedSamples` were confirmed or declined earlier, and have no `origin`.
 */
export function listSuggestions({ samples, decidedSamples, date }) {
  const decidedRefs = new Set(decidedSamples.map(({ ref }) => ref));
  const isDecided = ({ ref }) => decidedRefs.has(ref);

  return SAMPLE_TYPES.flatMap((type) => {
    const hasType = (sample) => sample.type === type;
    const undecidedSamples = samples
      .filter(hasType)
      .filter((sample) => !isDecided(sample) && sample.value > 0 && getSampleDate(sample) === date);
    const groups =
      type === "water"
        ? groupDrinks(undecidedSamples, samples.filter(hasType).filter(isDecided))
        : groupSessions(undecidedSamples, decidedSamples.filter(hasType));
    return groups
      .map((group) => ({ type, value: Math.round(group.value), samples: group.samples }))
      .filter(({ value }) => value > 0);
  });
}

export function isMatchingMission(mission, suggestion) {
  return mission.healthLinked && mission.kind === suggestion.type;
}

/** Converts `suggestion` to the unit of the mission's target. Returns null if it does not fit. */
export function getSuggestedAmount({ type, value }, { target, unit }) {
  if (target === null) return null;
  if (unit === SAMPLE_UNITS[type]) return value;
  const servingMillilitres = type === "water" ? MILLILITRES_PER_SERVING[unit] : undefined;
  return servingMillilitres ? value / servingMillilitres : null;
}
