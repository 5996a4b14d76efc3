import { DAY_STATE_LABELS } from "../../constants/dayStates";
import { getLandmarkAt, getNextLandmark } from "../../scenes/catalog";
import { formatCount } from "../../utils/format";

/** Where the walker is: "At Mirror Tarn", or "3 days to Mirror Tarn" between landmarks. */
export function getProgressLabel(sceneId, { walkerDayIndex, isComplete }) {
  const landmark = getLandmarkAt(sceneId, walkerDayIndex);
  if (isComplete) return `You reached ${landmark.name}`;
  if (landmark.dayIndex === walkerDayIndex) return `At ${landmark.name}`;
  const { dayIndex, name } = getNextLandmark(sceneId, walkerDayIndex);
  return `${formatCount(dayIndex - walkerDayIndex, "day")} to ${name}`;
}

/** The accessible name of a step: "Day 31, today, frozen earlier, Mirror Tarn". */
export function getStepLabel(sceneId, { dayIndex, state, sideMarks }) {
  const earlierLabels = sideMarks.map((mark) => `${DAY_STATE_LABELS[mark]} earlier`);
  const stateLabel = [DAY_STATE_LABELS[state], ...earlierLabels].join(", ").toLowerCase();
  const landmark = getLandmarkAt(sceneId, dayIndex);
  const landmarkSuffix = landmark.dayIndex === dayIndex ? `, ${landmark.name}` : "";
  return `Day ${dayIndex}, ${stateLabel}${landmarkSuffix}`;
}
