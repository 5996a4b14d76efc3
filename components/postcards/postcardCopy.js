import { isStepState } from "../../rules/challenge/traceJourney";
import { CHALLENGE_LENGTH_DAYS } from "../../rules/limits";
import { getLandmarkAt } from "../../scenes/catalog";
import { formatCount } from "../../utils/format";
import { formatInterval } from "../media/mediaLabels";

const MILESTONES = {
  25: { line: "A third of the way, on my own two feet.", lighting: "day" },
  50: { line: "Fifty steps on. The light is in sight.", lighting: "golden" },
};

/** The words printed on `postcard`, and the `lighting` of its painting. */
export function getPostcardDesign({ template, dayIndex, comparison }, sceneId) {
  const landmarkName = getLandmarkAt(sceneId, dayIndex).name;
  const headline = `Day ${dayIndex}`;
  switch (template) {
    case "milestone":
      return { greeting: "Greetings from", headline, title: landmarkName, ...MILESTONES[dayIndex] };
    case "forgiven":
      return {
        greeting: "A quiet hello from",
        headline,
        title: "A day forgiven",
        line: "Some days are for other things.",
        lighting: "night",
      };
    case "finish":
      return {
        greeting: "All the way",
        headline: `${CHALLENGE_LENGTH_DAYS} days`,
        title: landmarkName,
        line: "I got here one step at a time.",
        lighting: "dusk",
      };
    default:
      return {
        title: "Then and now",
        line: comparison
          ? `${formatInterval(comparison)}, on one trail.`
          : "Two days on one trail.",
        lighting: "dawn",
      };
  }
}

export function getOfferTitle({ template, dayIndex }) {
  const titles = {
    milestone: `Your Day ${dayIndex} postcard is ready`,
    thenNow: "Your then-and-now postcard is ready",
    forgiven: "A postcard for your forgiven day",
    finish: "Your finish postcard is ready",
  };
  return titles[template];
}

/** Says what unlocks a `postcard` that is not earned, as { title, message }. */
export function getUnlockCopy({ template, dayIndex, trail }, { policy, endedOn }) {
  if (template === "thenNow") {
    return {
      title: "Unlocks with two pictures",
      message: "A photo or clip on two different days.",
    };
  }
  if (template === "forgiven") {
    return {
      title: "Unlocks when a day is forgiven",
      message:
        policy === "grace"
          ? "It’s here if life gets in the way."
          : "Days are forgiven in a challenge with Grace.",
    };
  }
  const remainingCount = dayIndex - trail.steps.filter(({ state }) => isStepState(state)).length;
  return {
    title: `Unlocks when Day ${dayIndex} is done`,
    message: endedOn ? "One for another walk." : `${formatCount(remainingCount, "step")} to go.`,
  };
}
