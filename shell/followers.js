import { startBackupFollower } from "../backup/follower";
import { startReminderFollower } from "../notifications/reminderFollower";
import { startFeedbackFollower } from "../store/feedback/feedbackFollower";
import { deleteOrphanFiles } from "../store/media/fileCleanup";
import { startWidgetFollower } from "../widgets/widgetFollower";

const FOLLOWER_STARTERS = [
  startWidgetFollower,
  startReminderFollower,
  startBackupFollower,
  startFeedbackFollower,
];

/** Starts everything that follows the store. */
export function startFollowers(runtime) {
  runtime.store.dispatch(deleteOrphanFiles()).catch(runtime.services.logError);
  FOLLOWER_STARTERS.forEach((startFollower) => startFollower(runtime));
}
