import { hill } from "./hill.js";
import { park, river } from "./riverside.js";
import { skyline } from "./skyline.js";
import { market, quay } from "./streets.js";

export default {
  layers: [quay, market, river, park, hill],
  backdrop: skyline,
  beacon: { base: [284, 8], height: 78 },
  horizonY: 140,
  skyline: "-600,30 200,30 236,0 266,-4 272,-112 296,-112 304,-4 350,40 800,40",
};
