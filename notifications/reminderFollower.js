import { selectAccess } from "../store/access/selectors";
import { selectChangeCount, selectToday } from "../store/journey/selectors";
import { selectReminderSettings } from "../store/settings/settingsSlice";
import { subscribeToSelector } from "../store/subscribeToSelector";
import { planReminders } from "./reminderPlan";

// A change of time zone is a committed write, so selectChangeCount covers it.
const PLAN_INPUT_SELECTORS = [selectChangeCount, selectToday, selectAccess, selectReminderSettings];

export async function syncReminders({ store, services: { clock, logError, notifier } }) {
  // Waits for the actions that follow a commit, so the plan is made from settled state.
  await Promise.resolve();
  await notifier?.replaceSchedule(planReminders(store.getState(), clock.now())).catch(logError);
}

export function startReminderFollower(runtime) {
  const unsubscribeFunctions = PLAN_INPUT_SELECTORS.map((selector) =>
    subscribeToSelector(runtime.store, selector, () => syncReminders(runtime)),
  );
  syncReminders(runtime);
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
