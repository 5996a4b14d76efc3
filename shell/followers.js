import { startReminderFollower } from "../notifications/reminderFollower";
import { deleteOrphanFiles } from "../store/media/fileCleanup";
import { startWidgetFollower } from "../widgets/widgetFollower";

const FOLLOWER_STARTERS = [startWidgetFollower, startReminderFollower];

/** Starts everything that follows the store. */
export function startFollowers(runtime) {
  runtime.store.dispatch(deleteOrphanFiles()).catch(runtime.services.logError);
  FOLLOWER_STARTERS.forEach((startFollower) => startFollower(runtime));
}
