import { toLocalDate } from "../rules/dates";
import { collectExternalTicks } from "../store/externalTicks/externalTickThunks";
import { subscribeToSelector } from "../store/subscribeToSelector";
import { createTaskQueue } from "../utils/createTaskQueue";
import { runAfterPaint } from "../utils/scheduling";
import { selectWidgetViews } from "./selectWidgetViews";

/** Returns a function that collects queued ticks, then redraws the widgets if they would differ. */
export function createWidgetSync({ store, services: { clock, widgetHost } }) {
  const enqueueTask = createTaskQueue();
  let publishedKey = null;

  async function syncWidgets() {
    const processedIds = await store.dispatch(collectExternalTicks());
    const now = clock.now();
    const views = selectWidgetViews(store.getState(), toLocalDate(now), widgetHost.dayCount);
    // The UTC offset decides the instant at which each view starts.
    const key = JSON.stringify([views, now.getTimezoneOffset()]);
    if (key === publishedKey && processedIds.length === 0) return;
    await widgetHost.publishViews(views, processedIds);
    publishedKey = key;
  }

  return () => enqueueTask(syncWidgets);
}

/** Synchronizes the widgets with the store. Returns the unsubscribe function. */
export function startWidgetFollower({ store, services }) {
  if (!services.widgetHost) return () => {};

  const syncWidgets = createWidgetSync({ store, services });
  let cancelSync = null;

  function scheduleSync() {
    cancelSync?.();
    cancelSync = runAfterPaint(() => syncWidgets().catch(services.logError));
  }

  scheduleSync();
  const unsubscribeFunctions = [(state) => state.journey, (state) => state.access].map((selector) =>
    subscribeToSelector(store, selector, scheduleSync),
  );
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    cancelSync();
  };
}
