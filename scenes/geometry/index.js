export * from "./numbers.js";
export * from "./paths.js";
export * from "./points.js";
export * from "./transformPath.js";
