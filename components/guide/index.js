// Everything that uses rules/guide is loaded through import("../guide"), which keeps its tables
// out of the start-up bundle.
export { default as MissionEditor } from "../missions/MissionEditor";
export { default as Guide } from "./Guide";
