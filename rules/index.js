export { traceJourney } from "./challenge/traceJourney.js";
export { inferMission } from "./guide/inferMission.js";
export { photoDaysFrom } from "./guide/inferPhotoSchedule.js";
export { inferPolicy } from "./guide/inferPolicy.js";
export { splitMissions } from "./guide/splitMissions.js";
export { skyAt } from "./sky/skyAt.js";
