import { distantRange, peak } from "./peak.js";
import { pasture, tarn } from "./uplands.js";
import { meadow, pinewood } from "./valley.js";

export default {
  layers: [meadow, pinewood, tarn, pasture, peak],
  backdrop: distantRange,
  beacon: { base: [281, 5], height: 35 },
  horizonY: 160,
  skyline: "-600,110 -8,90 172,90 248,-2 262,-44 298,-44 340,82 800,100",
};
