import {
  createList,
  drawArea,
  drawEach,
  drawEllipse,
  drawLens,
  drawPolygon,
  drawRepeated,
  getYAtX,
  parseCurve,
  parsePoints,
  roughenPoints,
} from "../geometry/index.js";
import { BIRD, createBunting, DISTANT_PINE, GOAT, LAMP, PINES } from "../sprites/index.js";
import {
  createDistantPeak,
  paintFog,
  paintForest,
  paintMist,
  paintMountains,
  paintTrail,
  UNDERLAP,
} from "../terrain/index.js";
import { CAIRN } from "./sprites.js";

const MAIN_PEAK = {
  left: "272,-2 244,1 230,28 212,48 198,80 172,96 140,140 112,152 70,214 -10,290",
  spine: "272,-2 280,34 262,66 282,104 254,146 276,196 246,240 262,290",
  right: "272,-2 300,2 311,34 330,62 338,92 366,128 384,176 430,226 480,290",
};
const CRAGS = [
  {
    left: "92,166 70,192 52,200 0,290",
    spine: "92,166 96,196 84,224 94,290",
    right: "92,166 108,182 116,214 122,290",
  },
  {
    left: "352,178 340,180 326,208 306,224 280,290",
    spine: "352,178 350,208 362,232 348,290",
    right: "352,178 362,181 378,216 430,290",
  },
];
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
  const gorge = roughenPoints(
    parsePoints("158,128 144,164 146,200 152,270 104,270 116,200 132,164 158,128"),
    random,
  );
  const spray = drawRepeated(9, () =>
    drawEllipse(random(112, 142), random(246, 256), random(5, 9), random(3, 5)),
  );
  canvas.addShape(drawPolygon(gorge), { color: "#545890", opacity: 0.7 });
  canvas.addShape(
    "M152 140Q140 156 140 168Q137 184 138 200Q135 222 138 252L118 252Q121 218 127 201Q129 180 134 166Q139 152 152 140Z",
    { color: "#a8a8a8", material: "water" },
  );
  canvas.addShape("M136 169Q133 184 132 198M129 205Q124 224 123 246M134 206Q131 226 133 240", {
    color: "#ffffff",
    depth: 0,
    strokeWidth: 1.6,
  });
  canvas.addShape(spray + drawLens(132, 201, 8, 1.6), { color: "#ffffff", depth: 0, opacity: 0.8 });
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
    { color: "#285884", material: "foliage", depth: 0.36 },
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
    paintMountains(canvas, {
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
    paintMountains(canvas, {
      peaks: CRAGS,
      snowlineY: 0,
      colors: ["#dcb09c", "#d8b49c"],
      depth: 0.1,
      facetCount: 3,
    });
    paintMist(canvas, { top: 196, bottom: 296, opacity: 0.8 });
    paintTrail(canvas);
    paintFoothills(canvas);
    paintForest(canvas, PINES, {
      area: "196,212 300,196 330,250 300,262 250,232",
      count: 26,
      scales: [0.26, 0.42],
    });
    canvas.addSprite(GOAT, "350,179,-1.05");
    canvas.addSpan(createBunting(38, 15), { x: 222, y: 78, slope: -0.3 });
    canvas.addSprite(LAMP, "176,194,0.75 300,138,0.7 200,112,0.7");
    canvas.addSprite(BIRD, "350,46,0.9 368,34,0.7 338,28,0.6");
    paintFog(canvas);
    canvas.addSprite(CAIRN, "281,5,0.95", { depth: 0.04 });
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
