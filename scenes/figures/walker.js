import {
  drawEllipse,
  drawLens,
  drawLine,
  drawRect,
  parsePoints,
  transformPath,
} from "../geometry/index.js";

/** Every pose, with the lantern's glow, fits within this distance of the walker's feet. */
export const WALKER_RADIUS = 56;

// Limbs are joint positions from the body outwards, for a walker who faces right.
// `bodyY` lowers the torso, head and pack. The front hand carries the lantern.
const POSES = {
  standing: {
    backLeg: "-1,-13 -2,-7 -2.8,-1.6",
    frontLeg: "1.4,-13 2.4,-7 2.4,-1.6",
    arm: "0.4,-22.4 3.6,-18 8.6,-19",
    bodyY: 0,
  },
  striding: {
    backLeg: "-0.6,-13 -3,-7.4 -7,-3",
    frontLeg: "1,-13 4.6,-8 5.6,-1.6",
    arm: "0.4,-22 4.6,-18.6 9.6,-20.4",
    bodyY: 0.5,
  },
  resting: {
    backLeg: "0,-4 6,-5 11,-1.6",
    frontLeg: "0,-4 5,-9.4 7.4,-1.6",
    arm: "0.4,-13 6,-11 14,-10",
    bodyY: 9.4,
  },
  arrived: {
    backLeg: "-1,-13 -3,-7 -4.6,-1.6",
    frontLeg: "1.4,-13 3.6,-7.4 4.4,-1.6",
    arm: "1.6,-23 8.6,-28 12.6,-38",
    backArm: "-1,-23 -7,-29 -10,-36.4",
    bodyY: 0,
  },
};

const PACK = [
  {
    path: "M-3 -25L-7.6 -25Q-10.8 -24.6 -11 -20L-11 -15.6Q-11 -13 -8 -13L-3 -13Z",
    color: "#1f7480",
  },
  { path: drawRect(-11.8, -19.4, 4, 4.6), color: "#f6c456" },
  { path: "M-9.6 -26.4L-5.4 -26.6", color: "#fff3dc", strokeWidth: 3.6 },
];

const BODY = [
  { path: "M-3.6 -24.4Q0 -26.6 3.6 -24.4Q5 -18 5.2 -11.6Q0 -9.6 -4.8 -11.6Z", color: "#ee6a40" },
  { path: "M-3.6 -24.4L-1.6 -25.2Q-2.4 -17 -1 -10.6L-4.8 -11.6Z", color: "#c84c34" },
  { path: drawEllipse(0, -29.4, 4.3), color: "#4a2e2a" },
  { path: drawEllipse(1.9, -29, 3.6, 3.8) + drawEllipse(5.5, -28.8, 0.9), color: "#e8b088" },
  { path: drawEllipse(3.6, -29.6, 0.55, 0.75), color: "#33283a" },
  { path: "M-3.2 -26.2Q0.6 -24.8 4 -25.6L4.2 -23.6Q0 -22.4 -3.6 -24Z", color: "#fff3dc" },
  {
    path: `M-3.6 -32C-4 -38.6 4.4 -39.4 4.8 -33Z${drawLens(0.8, -32.3, 8.6, 1.3, -0.12)}`,
    color: "#f6c456",
  },
  { path: "M-3.1 -33.6L4.2 -34.5", color: "#8a4a2c", strokeWidth: 1 },
];

const UMBRELLA = [
  { path: "M-3 -20L-1 -48", color: "#33283a", strokeWidth: 0.9 },
  {
    path: "M-16 -40C-13 -52 11 -52 14 -38Q9 -41 4.6 -38.6Q-1 -42 -6.4 -39.4Q-11 -42.4 -16 -40Z",
    color: "#ffd04e",
  },
  {
    path: "M-0.8 -48.8Q4.6 -46 4.6 -38.6Q-1 -42 -6.4 -39.4Q-5.6 -46 -0.8 -48.8Z",
    color: "#fff3dc",
  },
];

const LANTERN = [
  { path: drawEllipse(0, 5.4, 22), material: "glow" },
  { path: `M-2.6 3.4L0 0L2.6 3.4Z${drawRect(-2.4, 7.8, 4.8, 1.2)}`, color: "#33283a" },
  { path: drawRect(-2, 3.4, 4, 4.4), color: "#ffdc78", material: "emissive" },
  { path: drawEllipse(0, 0, 1.5), color: "#e8b088" },
];

function moveParts(parts, [x, y]) {
  return parts.map((part) => ({
    ...part,
    path: transformPath(part.path, { x, y, scaleX: 1, scaleY: 1 }),
  }));
}

function createLimb(jointText, style, endParts) {
  const joints = parsePoints(jointText);
  return [{ path: drawLine(joints), ...style }, ...moveParts(endParts, joints.at(-1))];
}

function createLeg(jointText, color) {
  const boot = { path: "M-0.4 0.6L2.4 0.8", color: "#6a3c28", strokeWidth: 2.7 };
  return createLimb(jointText, { color, strokeWidth: 3.2 }, [boot]);
}

/** The walker's daylight shapes. `pose` is "standing", "striding", "resting" or "arrived". */
export function paintWalker(pose, hasUmbrella = false) {
  const { backLeg, frontLeg, arm, backArm, bodyY } = POSES[pose];
  const sleeveStyle = { color: "#d45434", strokeWidth: 2.9 };
  return [
    ...moveParts(hasUmbrella && !backArm ? [...UMBRELLA, ...PACK] : PACK, [0, bodyY]),
    ...(backArm ? createLimb(backArm, sleeveStyle, LANTERN.slice(-1)) : []),
    ...createLeg(backLeg, "#222a48"),
    ...createLeg(frontLeg, "#34406c"),
    ...moveParts(BODY, [0, bodyY]),
    ...createLimb(arm, sleeveStyle, LANTERN),
  ].map((part) => ({ material: "figure", ...part }));
}

/** The pose of a walker who is not moving along `trail`. */
export function getIdlePose({ steps, walkerDayIndex, isComplete }) {
  if (isComplete) return "arrived";
  return steps[walkerDayIndex - 1].state === "waiting" ? "resting" : "standing";
}
