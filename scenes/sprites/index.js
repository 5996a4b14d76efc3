export * from "./animals.js";
export * from "./boats.js";
export * from "./cottages.js";
export * from "./fixtures.js";
export * from "./parts.js";
export * from "./trees.js";
