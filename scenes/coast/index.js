import { cape, distantIslands, HORIZON_Y } from "./cape.js";
import { downs, millCliffs } from "./downs.js";
import { beach, harbour } from "./shore.js";

export default {
  layers: [harbour, beach, downs, millCliffs, cape],
  backdrop: distantIslands,
  beacon: { base: [300, 10], height: 80 },
  horizonY: HORIZON_Y,
  skyline: "-600,60 -90,40 80,44 100,16 240,0 284,-4 288,-92 316,-92 344,0 400,62 800,60",
  hasSea: true,
};
