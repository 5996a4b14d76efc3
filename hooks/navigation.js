import { router, useNavigation } from "expo-router";

/** Goes back, or to `fallbackHref` if a link opened this screen with nothing beneath it. */
export function navigateBack(fallbackHref) {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

/** Replaces the whole stack with Today. */
export function navigateToToday() {
  if (router.canDismiss()) router.dismissAll();
  router.replace("/");
}

/** Wraps `navigate` so that it does nothing once the user has left the calling screen. */
export function useWhileFocused(navigate) {
  const navigation = useNavigation();
  return (...parameters) => {
    if (navigation.isFocused()) navigate(...parameters);
  };
}
