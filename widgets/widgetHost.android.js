import { requestWidgetUpdate } from "react-native-android-widget";
import { deleteDeferredEvents, readDeferredEvents } from "./appWidget/deferredEvents";
import { renderAppWidget } from "./appWidget/renderAppWidget";
import { WIDGET_NAME } from "./presentView";

/** The Android implementation of the interface in widgetHost.js. */
export const widgetHost = {
  dayCount: 1,
  readEvents: readDeferredEvents,
  async publishViews([view], processedIds) {
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (widgetInfo) => renderAppWidget(view, widgetInfo),
    });
    await deleteDeferredEvents(processedIds);
  },
};
