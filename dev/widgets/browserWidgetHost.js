import { createTimelineHost } from "../../widgets/widgetKit/createTimelineHost";
import { getDevSetting, setDevSetting } from "../devSettings";

/** The iOS widget host, with a dev setting in place of the App Group's stored timeline. */
export const browserWidgetHost = createTimelineHost({
  getTimeline: async () => getDevSetting("widgetTimeline") ?? [],
  updateTimeline: (entries) => setDevSetting("widgetTimeline", entries),
});
