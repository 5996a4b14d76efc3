export const MISS_LINES = [
  "Some days are for other things.",
  "Life asked for that day, and that’s all right.",
  "Every long walk has a pause in it.",
  "You’re here now, and that is what counts.",
  "The trail kept your place.",
  "Even mountains have quiet days.",
  "Coming back is part of the walk.",
  "All you’ve done so far is still yours.",
];
