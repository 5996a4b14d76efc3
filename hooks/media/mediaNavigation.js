import { router } from "expo-router";

/** `params` may hold the `date` to save on and `replaceId`, the item that the new one replaces. */
export function openCapture(params) {
  router.navigate({ pathname: "/capture", params });
}

export function openViewer({ challengeId, id }) {
  router.navigate({ pathname: "/viewer", params: { challengeId, id } });
}
