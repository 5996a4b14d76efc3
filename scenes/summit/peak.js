import {
  createList,
  drawArea,
  drawEach,
  drawLens,
  drawRepeated,
  getYAtX,
  parseCurve,
  parsePoints,
} from "../geometry/index.js";
import { BIRD, createBunting, DISTANT_PINE, GOAT, LAMP, ROCK } from "../sprites/index.js";
import {
  createDistantPeak,
  paintFog,
  paintMist,
  paintMountains,
  paintTrail,
  UNDERLAP,
} from "../terrain/index.js";
import { CAIRN } from "./sprites.js";

const MAIN_PEAK = {
  left: "272,-1 248,0 232,26 212,48 198,80 172,96 140,140 112,152 70,214 -10,290",
  spine: "272,-1 280,34 262,66 282,104 254,146 276,196 246,240 262,290",
  right: "272,-1 296,1 308,34 330,62 338,92 366,128 384,176 430,226 480,290",
};
const SIDE_PEAKS = [
  {
    left: "62,112 30,150 4,166 -40,220 -120,290",
    spine: "62,112 68,150 52,184 70,230 56,290",
    right: "62,112 88,140 112,150 190,290",
  },
  {
    left: "410,108 380,140 310,290",
    spine: "410,108 418,150 402,190 420,290",
    right: "410,108 446,156 480,170 580,290",
  },
  {
    left: "-220,130 -270,190 -330,210 -440,290",
    spine: "-220,130 -210,180 -228,220 -206,290",
    right: "-220,130 -180,180 -150,196 -100,290",
  },
];

function paintWaterfall(canvas) {
  const { random } = canvas;
  const spray = drawRepeated(9, () =>
    drawLens(random(112, 138), random(244, 254), random(6, 12), 2.6),
  );
  canvas.addShape("M128 166L146 162L143 196L146 250L106 252L116 204Z", {
    color: "#545890",
    opacity: 0.55,
  });
  canvas.addShape(
    "M133 166L140 165Q136 184 137 200Q133 222 135 250L116 250Q119 218 125 201Q127 180 133 166Z",
    { color: "#b4e8f4", depth: 0.05 },
  );
  canvas.addShape("M135 169Q131 184 130 198M127 205Q122 224 121 246M132 206Q129 226 130 240", {
    color: "#ffffff",
    depth: 0,
    strokeWidth: 1.6,
  });
  canvas.addShape(spray + drawLens(131, 201, 9, 1.6), {
    color: "#ffffff",
    depth: 0,
    opacity: 0.75,
  });
}

function paintFoothills(canvas) {
  const { random, height } = canvas;
  const ridges = [
    "-600,250 -300,236 -120,246 -10,222 60,236 150,268 220,284",
    "320,280 350,250 410,232 560,250 860,240",
  ].map((text) => parseCurve(text));
  const trees = ridges.flatMap((ridge) =>
    createList(Math.floor((ridge.at(-1)[0] - ridge[0][0]) / 6), (index) => {
      const x = ridge[0][0] + index * 6 + random(0, 4);
      return [x, getYAtX(ridge, x) + 3, random(0.25, 0.5)];
    }),
  );
  canvas.addShape(
    drawEach(ridges, (ridge) => drawArea(ridge, height + UNDERLAP)),
    { color: "#2c6874", material: "foliage", depth: 0.36 },
  );
  canvas.addSprites([DISTANT_PINE], trees, { depth: 0.36 });
}

export const peak = {
  height: 270,
  depth: 0.14,
  seed: 57,
  stepCount: 25,
  stepRange: [0.025, 1],
  waypoints:
    "260,253 200,239 164,219 188,199 262,185 312,165 294,144 234,129 214,109 244,92 290,77 290,58 256,45 246,27 254,7",
  paint(canvas) {
    const { random } = canvas;
    const sidePeaks = paintMountains(canvas, {
      peaks: SIDE_PEAKS,
      snowlineY: 146,
      colors: ["#bc9ca4", "#c8aca4"],
      depth: 0.3,
    });
    const mainPeak = paintMountains(canvas, {
      peaks: [MAIN_PEAK],
      snowlineY: 96,
      colors: ["#c49490", "#e0bc9c"],
      facetCount: 12,
    });
    const scree = drawRepeated(160, () =>
      drawLens(
        random(40, 420),
        random(170, 270),
        random(1, 2.6),
        random(0.5, 1),
        random(-0.6, 0.6),
      ),
    );
    canvas.addShape(scree, { color: "#5c5a80", opacity: 0.4, clipPath: mainPeak });
    paintWaterfall(canvas);
    paintMist(canvas, { top: 190, bottom: 290, opacity: 0.8, clipPath: sidePeaks + mainPeak });
    paintTrail(canvas, { color: "#f2dab4", halfWidth: 8 });
    paintFoothills(canvas);
    canvas.addSprite(ROCK, "340,160,1.3");
    canvas.addSprite(GOAT, "339,151,-0.95 352,196,0.8");
    canvas.addSpan(createBunting(38, 15), { x: 222, y: 78, slope: -0.3 });
    canvas.addSprite(LAMP, "176,194,0.75 300,138,0.7 200,112,0.7");
    canvas.addSprite(BIRD, "120,62,0.9 140,50,0.7 100,46,0.6");
    paintFog(canvas);
    canvas.addSprite(CAIRN, "280,4,1", { depth: 0.04 });
  },
};

export const distantRange = {
  height: 270,
  depth: 0.62,
  seed: 61,
  paint(canvas) {
    const rows = [
      { tops: "-440,120 -130,104 130,96 520,100 780,120", depth: 0.74 },
      { tops: "-570,130 -310,112 -8,92 372,84 650,116", depth: 0.6 },
    ];
    for (const { tops, depth } of rows) {
      const peaks = parsePoints(tops).map(createDistantPeak);
      paintMountains(canvas, {
        peaks,
        snowlineY: 128,
        colors: ["#94a0d8", "#94a0d8"],
        depth,
        facetCount: 1,
      });
    }
    paintMist(canvas, { top: 130, bottom: 240, opacity: 0.9 });
  },
};
