export { traceJourney } from "./challenge/traceJourney.js";
export { skyAt } from "./sky/skyAt.js";
