import { toLocalDate } from "../../rules/dates";
import { applyTickEvent } from "../../store/externalTicks/externalTickThunks";
import { createWidgetSync } from "../widgetFollower";
import { deferEvent } from "./deferredEvents";

/** `clickedAtMs` is added by patches/react-native-android-widget, since the task can run late. */
function toTickEvent({ missionId, date, isTicked, clickedAtMs }) {
  const clickedAt = new Date(clickedAtMs);
  return {
    id: `${clickedAtMs}-${missionId}`,
    missionId,
    date,
    madeOn: toLocalDate(clickedAt),
    at: clickedAt.toISOString(),
    isTicked,
    source: "widget",
  };
}

/**
 * Creates the handler of Android's headless widget task. It does not refresh the app, so a redraw
 * neither marks the date as opened nor judges a miss. `onTicked(runtime)` runs after each tap.
 */
export function createTaskHandler({ loadRuntime, onTicked }) {
  return async function handleWidgetTask({ widgetAction, clickActionData }) {
    if (widgetAction === "WIDGET_DELETED") return;

    const runtime = await loadRuntime();
    const isTap = widgetAction === "WIDGET_CLICK";
    if (isTap) {
      const event = toTickEvent(clickActionData);
      const isProcessed = await runtime.store.dispatch(applyTickEvent(event));
      if (!isProcessed) await deferEvent(event);
    }

    const syncWidgets = createWidgetSync(runtime);
    await syncWidgets();
    if (isTap) await onTicked?.(runtime);
  };
}
