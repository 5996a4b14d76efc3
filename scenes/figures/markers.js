import { drawEllipse, drawPolygons } from "../geometry/index.js";
import { createInstance, mergeInstances } from "../painting/sprites.js";

// Markers take no tint from the scene, and each has a dark outline, so they read on any ground.
function createOutlined(path, color, outlineColor) {
  return [
    { path, color: outlineColor, strokeWidth: 1.4 },
    { path, color },
  ];
}

const SHADOW = { path: drawEllipse(0.6, 3.4, 7.4, 2.4), color: "#3a2c50", opacity: 0.22 };
const BASE_STONE =
  "M-6.2 1.6C-6.6 -1.6 -2 -2.2 1 -2C5 -2 6.6 -0.6 6.2 1.8C5.6 4.6 -5.8 4.6 -6.2 1.6Z";
const TOP_STONE = "M-4 -3C-4 -5.6 3.6 -6.6 4.2 -3.8C4.6 -1 -4 -0.4 -4 -3Z";
const FLAME =
  "M0.2 -13C1.4 -10.6 3.2 -9.4 2.8 -7.4C2.4 -4.8 -2.6 -4.8 -2.8 -7.4C-3 -9.6 -0.6 -10.4 0.2 -13Z";

const MARKER_PARTS = {
  done: [
    { path: drawEllipse(0, 0, 18, 11), color: "#ffb050", material: "lamplight", opacity: 0.14 },
    { path: drawEllipse(0, 1, 12, 7), color: "#ffc468", material: "lamplight", opacity: 0.3 },
    { path: drawEllipse(0, -7, 7.5), color: "#ffc060", material: "lamplight", opacity: 0.24 },
    SHADOW,
    ...createOutlined(BASE_STONE, "#948aa8", "#4c4260"),
    ...createOutlined(TOP_STONE, "#ecd4c0", "#4c4260"),
    { path: FLAME, color: "#b85c1c", strokeWidth: 1 },
    { path: FLAME, color: "#ffb834" },
    { path: drawEllipse(0, -7.4, 1.3, 1.7), color: "#fff8d8" },
  ],
  forgiven: [
    SHADOW,
    ...createOutlined("M-5 2C-8 -6 0 -10 7 -9.6C8 -2 3 5 -5 2Z", "#a9dfa6", "#24543e"),
    { path: "M-5 2L7 -9.6C8 -2 3 5 -5 2Z", color: "#74c088" },
    { path: "M-7 4.4L3 -5.6", color: "#24543e", strokeWidth: 1 },
  ],
  frozen: [
    SHADOW,
    ...createOutlined(drawPolygons("0,-12 5.6,-4 0,4 -5.6,-4"), "#e8f8ff", "#2f6494"),
    { path: drawPolygons("0,-12 5.6,-4 0,-3", "0,-3 0,4 -5.6,-4"), color: "#8ccdf2" },
  ],
  missed: [
    SHADOW,
    ...createOutlined(
      "M0 -9.4C-3.4 -4 1.4 1 6.4 -2.4C5.4 5.4 -6.4 5.4 -6.4 -3C-6.4 -6.6 -3.6 -9.2 0 -9.4Z",
      "#dcd4f6",
      "#585088",
    ),
  ],
  waiting: [
    SHADOW,
    ...createOutlined(
      "M-4 -10L4 -10Q4 -5.6 1 -3.6Q4 -1.6 4 3L-4 3Q-4 -1.6 -1 -3.6Q-4 -5.6 -4 -10Z",
      "#f0fbf8",
      "#1f5c64",
    ),
    { path: drawPolygons("-2.6,-7 2.6,-7 0,-4", "0,-1.4 3.4,2.6 -3.4,2.6"), color: "#e8a444" },
    { path: "M-5 -10.4L5 -10.4M-5 3.4L5 3.4", color: "#1f5c64", strokeWidth: 2 },
  ],
  today: [
    { path: drawEllipse(0, 0, 11.4, 6), color: "#fff6dc", opacity: 0.75 },
    { path: drawEllipse(0, 0, 11.4, 6), color: "#ffffff", strokeWidth: 4 },
    { path: drawEllipse(0, 0, 11.4, 6), color: "#dc8420", strokeWidth: 2.2 },
  ],
  future: [
    { path: drawEllipse(0, 0.5, 4.3, 3.2), color: "#64506a" },
    { path: drawEllipse(0, -0.1, 3.5, 2.2), color: "#fffaf0" },
  ],
};

export const MARKERS = Object.fromEntries(
  Object.entries(MARKER_PARTS).map(([state, parts]) => [
    state,
    parts.map((part) => ({ material: "emissive", ...part })),
  ]),
);

/** The markers of `trailSteps` at `points`. Marks of earlier attempts stand beside their step. */
export function paintSteps(trailSteps, points) {
  const instances = trailSteps.flatMap(({ dayIndex, state, sideMarks }) => {
    const {
      x,
      y,
      scale,
      normal: [normalX, normalY],
      hasMarker,
    } = points[dayIndex - 1];
    if (!hasMarker) return [];
    return [
      createInstance(MARKERS[state], [x, y, scale]),
      ...sideMarks.map((mark, index) => {
        const distance = (17 + index * 12) * scale;

        return createInstance(MARKERS[mark], [
          x + normalX * distance,
          y + normalY * distance + 2,
          scale * 0.8,
        ]);
      }),
    ];
  });
  return mergeInstances(instances);
}
