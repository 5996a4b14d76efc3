/**
 * The light at each sun `elevation`, in degrees. Values in between are interpolated.
 *
 * - `sky` runs from the zenith to the horizon, and `water` from far to near.
 * - A daylight colour is multiplied by `filter`, then moved by `tint` towards the `ramp` colour of
 *   its own brightness raised to `gamma`. Shade stays cool that way while lit faces turn warm.
 * - Distance moves a colour towards `haze`.
 */
export const LIGHT_KEYFRAMES = [
  {
    elevation: -18,
    sky: ["#070c2a", "#101e4c", "#1f4076", "#3f729e"],
    water: ["#4f82b8", "#1c3f7c", "#0b1c4c"],
    ramp: ["#040a20", "#0d2648", "#285a88", "#b0d0f8"],
    filter: "#6c8ca0",
    haze: "#2b5288",
    cloud: "#46649a",
    tint: 0.7,
    gamma: 1.25,
  },
  {
    elevation: -11,
    sky: ["#0e1340", "#222868", "#47448e", "#9a68a4"],
    water: ["#8c74bc", "#3a3f94", "#171c5c"],
    ramp: ["#080b2a", "#19245c", "#414e98", "#c0b8f0"],
    filter: "#8088ac",
    haze: "#4a4a90",
    cloud: "#7464a8",
    tint: 0.7,
    gamma: 1.25,
  },
  {
    elevation: -6,
    sky: ["#1a2060", "#4e3f90", "#d06c90", "#ffae70"],
    water: ["#f8a48c", "#9460b0", "#2c3080"],
    ramp: ["#0c0e36", "#242a68", "#68509c", "#ffb4c0"],
    filter: "#9890b8",
    haze: "#94609e",
    cloud: "#f49694",
    tint: 0.68,
    gamma: 1.3,
  },
  {
    elevation: -1,
    sky: ["#6478c0", "#b09cd0", "#f9b4b2", "#ffe6b4"],
    water: ["#ffdcc4", "#b4a0dc", "#4c68b8"],
    ramp: ["#101c54", "#3850b4", "#f09cc0", "#ffe8dc"],
    filter: "#e0dcf4",
    haze: "#e0b0c8",
    cloud: "#ffd8c8",
    tint: 0.64,
    gamma: 1.42,
  },
  {
    elevation: 6,
    sky: ["#6494c4", "#ecbca4", "#ffbc6c", "#ffe49a"],
    water: ["#ffdca8", "#74a8d0", "#28649c"],
    ramp: ["#101c4c", "#644480", "#ffa840", "#fff2cc"],
    filter: "#ffecd8",
    haze: "#eca498",
    cloud: "#ffecc4",
    tint: 0.44,
    gamma: 1.32,
  },
  {
    elevation: 18,
    sky: ["#489cd0", "#8cc8e0", "#d2e8dc", "#fdeecb"],
    water: ["#b0e4dc", "#40acd0", "#17709f"],
    ramp: ["#102c4c", "#3c6a80", "#d8c484", "#fff6dc"],
    filter: "#fffaf0",
    haze: "#bcd8e2",
    cloud: "#fffaec",
    tint: 0.12,
    gamma: 1.3,
  },
  {
    elevation: 50,
    sky: ["#3c94d8", "#70bce8", "#b0deec", "#eef6e6"],
    water: ["#9ce4e4", "#30acd8", "#1070a8"],
    ramp: ["#0e2e50", "#2e6c88", "#a8c8a8", "#fffdf2"],
    filter: "#ffffff",
    haze: "#b0d6ec",
    cloud: "#ffffff",
    tint: 0.04,
    gamma: 1.2,
  },
];
