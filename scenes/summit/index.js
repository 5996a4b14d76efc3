import { CHALLENGE_LENGTH_DAYS } from "../../rules/limits.js";

export default {
  name: "Mountain summit",
  skyColor: "#3f78b4",
  layers: [
    { fill: "#a9b4d8", path: "M0 420 90 280l50 50 100-150 80 140 30-30 40 90v464H0Z" },
    { fill: "#7fae86", path: "M0 470q110-50 210-10t180-20v404H0Z" },
    { fill: "#9cc46e", path: "M0 680q140-40 390 10v154H0Z" },
  ],
  stepPoints: Array.from({ length: CHALLENGE_LENGTH_DAYS }, (_, index) => ({
    x: 210 + Math.sin(index / 4 - 1.5) * (160 - index * 1.9),
    y: 790 - index * 7.6,
  })),
};
