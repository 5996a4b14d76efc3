import {
  createList,
  createRandom,
  drawLens,
  drawPolygons,
  drawRepeated,
  drawScallopedEllipse,
  formatPoint,
  lerp,
} from "../geometry/index.js";
import { createGroundShadow } from "./parts.js";

// Every tree is about 40 units tall at scale 1.

/** Drooping boughs from the top down. `rightExtent` is the share of the right half that is drawn. */
function drawBoughs(seed, tierCount, rightExtent) {
  const random = createRandom(seed);
  const tierHeight = 34 / tierCount;
  return drawRepeated(tierCount, (index) => {
    const bottom = -38 + tierHeight * (index + 1);
    const top = Math.max(-41, bottom - tierHeight * 2);
    const halfWidth = lerp(1.6, 10, (index + 1) / tierCount) * random(0.88, 1.1);
    const right = halfWidth * rightExtent;
    const hemY = rightExtent < 1 ? bottom - tierHeight * 0.3 : bottom + tierHeight * 0.3;
    const curves = [
      formatPoint(right * 0.35, bottom - tierHeight * 0.6),
      formatPoint(right, Math.min(bottom, hemY - tierHeight * 0.2) + random(-0.4, 0.4)),
      formatPoint(-halfWidth * 0.1, hemY + tierHeight * 0.15),
      formatPoint(-halfWidth, bottom + random(-0.4, 0.4)),
      formatPoint(-halfWidth * 0.35, bottom - tierHeight * 0.6),
      formatPoint(0, top),
    ];
    return `M${formatPoint(0, top)}Q${curves.join(" ")}Z`;
  });
}

function createConifer(seed, tierCount, [darkColor, lightColor]) {
  const trunk = drawPolygons("-0.9,0 -0.7,-8 0.7,-8 0.9,0");
  return [
    createGroundShadow(10),
    { path: trunk + drawBoughs(seed, tierCount, 1), color: darkColor, followsSun: true },
    {
      path: drawBoughs(seed, tierCount, 0.12),
      color: lightColor,
      material: "roof",
      followsSun: true,
    },
  ];
}

function createBroadleaf(seed, [darkColor, middleColor, lightColor]) {
  const random = createRandom(seed);
  const drawCrown = (ellipse, lobeCount) => drawScallopedEllipse(ellipse, lobeCount, random);
  const leaves = drawRepeated(6, () => drawLens(random(-11, 10), random(-32, -18), 1.6, 0.7, -0.5));
  return [
    createGroundShadow(13),
    {
      path: drawPolygons("-2,0 -1,-8 -1,-20 1,-20 1.1,-8 2,0", "0,-8 6,-17 7,-16 1,-6"),
      color: "#54404a",
    },
    {
      path: drawCrown([0, -25, 15, 12.5], 11),
      color: darkColor,
      material: "foliage",
      followsSun: true,
    },
    {
      path: drawCrown([-2.5, -28, 11.5, 9.4], 9),
      color: middleColor,
      material: "ground",
      followsSun: true,
    },
    {
      path: drawCrown([-5, -32, 6, 4.4], 7) + leaves,
      color: lightColor,
      material: "roof",
      followsSun: true,
    },
  ];
}

const createBroadleaves = (colors) => createList(3, (seed) => createBroadleaf(seed, colors));

export const PINES = createList(3, (seed) =>
  createConifer(seed, 4 + (seed % 2), ["#1a5058", "#3f8c68"]),
);
export const LARCHES = [createConifer(4, 5, ["#b8742c", "#f4bc48"])];
export const TALL_PINE = createConifer(7, 11, ["#0f343f", "#226058"]);
export const DISTANT_PINE = [
  {
    path: drawPolygons("0,-40 6,-20 3,-20 10,4 -10,4 -3,-20 -6,-20"),
    color: "#285884",
    material: "foliage",
  },
];

export const GREEN_TREES = createBroadleaves(["#276c58", "#4f9c5c", "#94c86c"]);
export const GOLD_TREES = createBroadleaves(["#c4702c", "#eea43c", "#fdd468"]);
export const BLOSSOM_TREES = createBroadleaves(["#cc6c90", "#f4a4b8", "#ffdcdc"]);

export const CYPRESS = [
  createGroundShadow(6),
  { path: "M0 -40C4 -30 8 -8 2 0L-2 0C-8 -8 -4 -30 0 -40Z", color: "#1c5450" },
  {
    path: "M0 -40C0 -28 1 -12 -2 -2C-7 -9 -4 -30 0 -40Z",
    color: "#3c8460",
    material: "ground",
    followsSun: true,
  },
];

export const BUSH = [
  {
    path: drawScallopedEllipse([0, -3.5, 8, 4.4], 8, createRandom(1)),
    color: "#2c7458",
    material: "foliage",
  },
  {
    path: drawScallopedEllipse([-1.6, -5, 5.4, 2.8], 6, createRandom(2)),
    color: "#64ac60",
    material: "roof",
    followsSun: true,
  },
];
