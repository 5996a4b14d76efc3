import { CHALLENGE_LENGTH_DAYS, MILESTONE_DAY_INDEXES } from "../../rules/limits.js";
import { getLandmarks, getNextLandmark } from "../catalog.js";
import { projectPoint } from "./frame.js";

const LABELLED_DAY_INDEXES = [...MILESTONE_DAY_INDEXES, CHALLENGE_LENGTH_DAYS];

// Upper bounds in pixels; the walker's are multiplied by its scale.
const LABEL_SIZE = { width: 104, height: 16 };
const WALKER_SIZE = { width: 20, height: 42 };
const BEACON_LABEL_DISTANCE = 76;

function isOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function placeLabel(frame, { name, dayIndex, labelPoint }) {
  const [x, y] = projectPoint(frame.placements[frame.steps[dayIndex - 1].layerIndex], labelPoint);
  // The last layer shrinks as it folds, which would slide its name over the beacon.
  const maxX = dayIndex === CHALLENGE_LENGTH_DAYS ? frame.beacon[0] - BEACON_LABEL_DISTANCE : x;
  return { name, dayIndex, x: Math.min(x, maxX), y, ...LABEL_SIZE };
}

/**
 * Lists the landmarks to name on the map, as { name, dayIndex, x, y }: the next one and the
 * milestones, except any that would cover the walker or another name.
 */
export function listMapLabels(frame, walkerDayIndex) {
  const { x, y, walkerScale } = frame.steps[walkerDayIndex - 1];
  const height = WALKER_SIZE.height * walkerScale;
  const walkerBox = { x, y: y - height / 2, width: WALKER_SIZE.width * walkerScale, height };
  const milestones = getLandmarks(frame.scene.id).filter(({ dayIndex }) =>
    LABELLED_DAY_INDEXES.includes(dayIndex),
  );
  const landmarks = [getNextLandmark(frame.scene.id, walkerDayIndex), ...milestones];

  const labels = [];
  for (const landmark of landmarks.filter(Boolean)) {
    const label = placeLabel(frame, landmark);
    if (![walkerBox, ...labels].some((box) => isOverlapping(box, label))) labels.push(label);
  }
  return labels;
}
