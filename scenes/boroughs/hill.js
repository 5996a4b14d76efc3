import { parseCurve, parsePoints } from "../geometry/index.js";
import {
  BALLOON,
  BIRD,
  BLOSSOM_TREES,
  BUSH,
  createCottage,
  CYPRESS,
  GREEN_TREES,
  LAMP,
} from "../sprites/index.js";
import { paintFlowers, paintFog, paintForest, paintGround, paintTrail } from "../terrain/index.js";
import { createArcade } from "./sprites.js";
import { paintTerrace } from "./terrace.js";
import { BELL_TOWER, OBSERVATORY } from "./towers.js";

const VILLAS = [
  createCottage({ wallColor: "#fff0d4", storeyCount: 2 }),
  createCottage({ wallColor: "#f8c470" }),
  createCottage({ wallColor: "#f4a898", storeyCount: 2 }),
  createCottage({ wallColor: "#fff0d4" }),
];

// Houses in one row do not overlap, so each row can be merged. Rows run far to near.
const VILLA_ROWS = [
  "332,64,-0.6 180,84,0.62 362,100,-0.62 150,112,0.6 392,140,-0.66 300,154,0.62 326,150,-0.62 20,182,0.62 -60,192,0.7 450,176,-0.7",
  "346,78,-0.58 168,122,0.62 366,134,-0.66 44,188,0.66 -20,190,0.66 420,166,-0.66",
];

const LANE = {
  scale: 0.44,
  wallColors: ["#fff0d4", "#f0a088", "#f8c470", "#90b8cc"],
  roofColor: "#cc583c",
  shopInterval: 3,
};

export const hill = {
  height: 200,
  depth: 0.17,
  seed: 109,
  stepCount: 25,
  stepRange: [0.02, 1],
  waypoints:
    "250,183 190,173 140,159 156,139 230,131 310,121 330,102 290,88 226,80 210,63 244,54 296,48 300,31 258,27 244,18 258,10",
  paint(canvas) {
    const crest = parseCurve(
      "-600,200 -300,186 -100,190 10,172 90,130 150,88 192,42 230,8 282,-2 322,12 356,60 410,120 500,170 860,196",
    );
    paintGround(canvas, { crest, colors: ["#b0d070", "#48906c"] });
    paintTrail(canvas);
    paintFlowers(canvas, { centers: "262,66 236,32 290,64", color: "#f8a0b4", size: 1.6 });
    canvas.addSpan(createArcade(5), { x: 256, y: 74, slope: 0.06 });
    canvas.addSprite(
      CYPRESS,
      "226,26,0.5 218,34,0.55 318,24,0.55 326,36,0.5 164,88,0.55 134,118,0.6 214,112,0.5 378,112,0.6 280,160,0.6 346,150,0.6 62,160,0.6",
    );
    for (const row of VILLA_ROWS) canvas.addSprites(VILLAS, parsePoints(row));
    paintTerrace(canvas, { ...LANE, startX: 194, endX: 280, y: 120, storeyCounts: [1, 2, 1, 1] });
    paintTerrace(canvas, { ...LANE, startX: 286, endX: 200, y: 163, storeyCounts: [2, 1, 1] });
    canvas.addSprite(OBSERVATORY, "98,142,1");
    canvas.addSprites(BLOSSOM_TREES, parsePoints("192,62,0.45 232,42,0.38 288,113,0.4"));
    canvas.addSprite(BUSH, "306,10,0.7 318,76,0.8 300,108,0.7 176,158,0.8 312,160,0.9");
    paintForest(canvas, GREEN_TREES, {
      area: "-420,194 -100,188 70,172 130,178 210,196 210,208 -420,208",
      count: 50,
      scales: [0.4, 0.6],
    });
    paintForest(canvas, GREEN_TREES, {
      area: "300,176 400,160 640,190 640,208 300,208",
      count: 36,
      scales: [0.4, 0.6],
    });
    canvas.addSprite(LAMP, "124,162,0.72 344,108,0.7 236,74,0.62");
    canvas.addSprite(BALLOON, "356,-14,0.8");
    canvas.addSprite(BIRD, "366,22,0.7 380,12,0.55");
    paintFog(canvas);
    canvas.addSprite(BELL_TOWER, "284,8,0.95", { depth: 0.08 });
  },
};
