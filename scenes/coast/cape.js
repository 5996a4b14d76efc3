import {
  drawArea,
  drawEach,
  drawLens,
  drawPolygon,
  parseCurve,
  parsePoints,
  roughenPoints,
} from "../geometry/index.js";
import { createGradient } from "../painting/gradients.js";
import {
  BUSH,
  createCottage,
  CYPRESS,
  GREEN_TREES,
  GULL,
  LAMP,
  ROCK,
  SHEEP,
  WINDOW_GLOW,
} from "../sprites/index.js";
import { paintFlowers, paintFog, paintForest, paintRipples, paintTrail } from "../terrain/index.js";
import { paintField, paintHeadland, paintFoam } from "./headland.js";
import { CHAPEL, LIGHTHOUSE } from "./sprites.js";

export const HORIZON_Y = 76;

const CROFT = createCottage({ wallColor: "#fff6e4" });

function paintSeaArch(canvas) {
  const drawRock = (text) => drawPolygon(roughenPoints(parsePoints(text), canvas.random, 0.08));
  const arch = drawRock(
    "326,50 352,56 368,70 373,98 380,126 361,127 359,100 353,86 344,87 336,106",
  );
  paintFoam(canvas, parsePoints("358,126 368,128 378,126"));
  canvas.addShape(arch, { gradient: createGradient(44, 130, ["#fce4c0", "#e8a478"]) });
  canvas.addShape(drawRock("356,52 364,92 369,130 392,130 384,56"), {
    color: "#7c64a0",
    material: "shadow",
    opacity: 0.5,
    clipPath: arch,
  });
  canvas.addShape(drawLens(347, 56, 16, 2.6, 0.36), { color: "#8cbc6c", material: "ground" });
}

export const cape = {
  height: 185,
  depth: 0.17,
  seed: 151,
  stepCount: 25,
  stepRange: [0.025, 1],
  waypoints:
    "204,169 150,159 90,149 62,129 92,111 150,107 188,99 186,78 144,66 152,44 206,37 246,30 258,16 278,9",
  paint(canvas) {
    paintSeaArch(canvas);
    paintHeadland(canvas, {
      crest: "-600,150 -380,110 -200,122 -70,100 20,82 90,46 160,20 240,2 300,-4 334,8",
      lip: "334,8 326,26 298,40 262,52 232,84 218,122 226,160 250,190 240,340",
      drops: "214,22 236,62 270,88 334,112",
      colors: ["#c8dc74", "#48986c"],
    });
    paintField(canvas, {
      corners: "-190,134 10,126 36,164 -190,168",
      colors: ["#ecd070", "#d0a850"],
    });
    paintTrail(canvas);
    paintFlowers(canvas, { centers: "206,58 196,128 110,88", color: "#ffd84e", size: 1.6 });
    paintFlowers(canvas, { centers: "290,26 150,134 80,168", color: "#e498c8", size: 1.5 });
    paintForest(canvas, GREEN_TREES, {
      area: "-420,116 -200,126 -20,96 -20,118 -420,150",
      count: 40,
      scales: [0.4, 0.6],
    });
    canvas.addSprite(CYPRESS, "18,104,0.5 26,100,0.4 186,22,0.4 194,20,0.32");
    canvas.addSprite(WINDOW_GLOW, "56,98,0.7 112,54,0.6");
    canvas.addSprite(CROFT, "70,90,0.55 44,106,0.62");
    canvas.addSprite(CHAPEL, "112,52,0.8");
    canvas.addSprite(SHEEP, "124,134,0.6 146,128,-0.55 176,140,0.6");
    canvas.addSprite(ROCK, "214,76,0.45 212,140,0.5");
    canvas.addSprite(BUSH, "90,94,0.7 136,84,0.6 222,18,0.6");
    canvas.addSprite(LAMP, "44,134,0.75 208,96,0.7 214,30,0.65");
    paintFoam(canvas, parsePoints("300,166 312,167 324,168"));
    canvas.addSprite(ROCK, "306,166,1 320,168,0.6");
    canvas.addSprite(GULL, "366,20,0.9 382,34,0.7");
    paintFog(canvas);
    canvas.addSprite(CROFT, "319,14,-0.55", { depth: 0.08 });
    canvas.addSprite(LIGHTHOUSE, "300,10,1", { depth: 0.06 });
  },
};

export const distantIslands = {
  height: 185,
  depth: 0.6,
  seed: 157,
  paint(canvas) {
    const drawIslands = (outlines) =>
      drawEach(outlines, (text) => drawArea(parseCurve(text), HORIZON_Y + 0.5));
    canvas.addShape(
      drawIslands(["-330,76 -240,52 -170,60 -90,40 -10,58 60,76", "470,76 540,56 600,62 680,76"]),
      { color: "#4a7098", depth: 0.76 },
    );
    canvas.addShape(
      drawIslands(["-120,76 -50,62 10,48 60,56 130,76", "396,76 430,64 470,68 510,76"]),
      { color: "#4a7098" },
    );
    paintRipples(canvas, { left: -400, right: 760, top: HORIZON_Y + 6, bottom: 200, count: 150 });
  },
};
