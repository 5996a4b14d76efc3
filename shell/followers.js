import { startReminderFollower } from "../notifications/reminderFollower";
import { deleteOrphanFiles } from "../store/media/fileCleanup";

const FOLLOWER_STARTERS = [startReminderFollower];

/** Starts everything that follows the store. */
export function startFollowers(runtime) {
  runtime.store.dispatch(deleteOrphanFiles()).catch(runtime.services.logError);
  FOLLOWER_STARTERS.forEach((startFollower) => startFollower(runtime));
}
