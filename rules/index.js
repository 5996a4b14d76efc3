export { traceJourney } from "./challenge/traceJourney.js";
