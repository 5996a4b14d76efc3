import { router } from "expo-router";

/** `params` may hold the `date` to save on and `replaceId`, the item that the new one replaces. */
export function openCapture(params) {
  router.push({ pathname: "/capture", params });
}

export function openViewer({ challengeId, id }) {
  router.push({ pathname: "/viewer", params: { challengeId, id } });
}
