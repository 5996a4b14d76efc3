// Long enough for the requests for storage and fonts to leave this thread.
const PRELOAD_DELAY_MS = 30;

/** Evaluates Today's modules while storage opens. Inline requires would evaluate them afterwards. */
export function preloadModules() {
  setTimeout(() => {
    require("expo-router");
    require("expo-router/js-tabs");
    require("../components/frame");
    require("../components/missions");
    require("../components/scene");
    require("../components/today");
    require("../components/ui");
    require("../store/slices");
  }, PRELOAD_DELAY_MS);
}
