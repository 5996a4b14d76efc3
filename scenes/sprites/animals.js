import { createRandom, drawEllipse, drawLens, drawScallopedEllipse } from "../geometry/index.js";
import { createGroundShadow, createShade } from "./parts.js";

export const SHEEP = [
  createGroundShadow(6),
  { path: "M-3 -3L-3 0M3 -3L3 0", color: "#3a3644", strokeWidth: 1.1 },
  { path: drawScallopedEllipse([0, -5.6, 5.6, 3.6], 9, createRandom(3)), color: "#fffaf0" },
  createShade(drawLens(0, -3, 5, 0.9), 0.14),
  { path: drawEllipse(6, -6, 1.8, 2.2) + drawLens(4.2, -7.4, 1.6, 0.6, -0.4), color: "#3a3644" },
];

export const DEER = [
  createGroundShadow(7),
  {
    path: "M-5 -8L-6 -4L-5.4 0M-3 -7L-3 0M3 -7L3 0M4.6 -8L5.4 0",
    color: "#7c4630",
    strokeWidth: 1,
  },
  {
    path: "M-7 -9Q-6 -12 0 -11L3 -11.6L5 -17L7.4 -17.6L10.4 -15.4L10 -14.4L7.4 -14.2Q7 -7 3 -6.4L-4 -6.4Q-7 -6.6 -7 -9Z",
    color: "#c47c44",
  },
  { path: drawLens(-7, -10, 1.8, 0.8, 1) + drawLens(6.4, -11.4, 2.6, 0.6, -1.3), color: "#fff2dc" },
  {
    path: "M6 -17.4L4 -21L4.4 -24M4 -21L1.6 -22.4M7 -17.6L8.4 -21L7.8 -23.6M8.4 -21L10.4 -22.4",
    color: "#f4e4c4",
    strokeWidth: 0.7,
  },
];

export const GOAT = [
  { path: "M-3.6 -4L-4 0M-2 -4L-2 0M2 -4L2 0M3.4 -4L3.8 0", color: "#e8e0d8", strokeWidth: 1.1 },
  {
    path: "M-5 -7.6L2 -8.4L4 -11.4L7.6 -9.4L6.8 -6.4L5.4 -7.6L4.4 -3.4L-4.6 -3.4Z",
    color: "#fffaf0",
  },
  { path: "M4.6 -11Q3.6 -14.4 1 -13", color: "#54404a", strokeWidth: 0.9 },
];

export const SEAL = [
  {
    path: "M-9 -3L-6 -1.6Q-2 -6 2 -5Q3 -9.4 6 -8.4L8.6 -6.6L6.8 -5.4Q7 0 2 0L-9 0Z",
    color: "#586078",
  },
  { path: drawLens(4.4, -3, 2.8, 0.9, -1.1), color: "#b0b4c4" },
];

export const SWAN = [
  { path: "M-5 -4Q-1 -4.6 3 -2L4 0L-3 0Z", color: "#ffffff" },
  { path: "M3 -0.8Q5 -2 3.4 -5Q3.4 -7.4 5.4 -6", color: "#ffffff", strokeWidth: 1.2 },
];

const BIRD_PATH = "M0 0Q-3 -4 -7 -2Q-3 -2.4 0 1.4Q3 -3 7 -3.2Q3 -4.6 0 0Z";
export const BIRD = [{ path: BIRD_PATH, color: "#33425e", material: "fairWeather" }];
export const GULL = [{ path: BIRD_PATH, color: "#ffffff", material: "fairWeather" }];
