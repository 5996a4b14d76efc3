export * from "./ground.js";
export * from "./mountains.js";
export * from "./trail.js";
export * from "./vegetation.js";
export * from "./water.js";
