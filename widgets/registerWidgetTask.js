/** Does nothing: only Android runs the app's JavaScript on behalf of a widget. */
export function registerWidgetTask() {}
