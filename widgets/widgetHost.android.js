import { requestWidgetUpdate } from "react-native-android-widget";
import { renderAppWidget } from "./appWidget/renderAppWidget";
import { WIDGET_NAME } from "./presentView";

/** The Android implementation of the interface in widgetHost.js. */
export const widgetHost = {
  dayCount: 1,
  // Android queues each tap as a headless task, which writes to the database itself.
  readEvents: async () => [],
  publishViews: ([view]) =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (widgetInfo) => renderAppWidget(view, widgetInfo),
    }),
};
