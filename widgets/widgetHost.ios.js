import { requireNativeModule } from "expo";
import { createWidget } from "expo-widgets";
import { WIDGET_NAME } from "./presentView";
import { createTimelineHost } from "./widgetKit/createTimelineHost";
import { renderMissionsLayout } from "./widgetKit/renderMissionsLayout";

/** The WidgetKit implementation of the interface in widgetHost.js. */
export const widgetHost = createTimelineHost(createWidget(WIDGET_NAME, renderMissionsLayout), {
  onPublished: () => requireNativeModule("SiriShortcuts").updateParameters(),
});
