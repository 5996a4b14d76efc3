import AsyncStorage from "@react-native-async-storage/async-storage";

// Android delivers a tap once. An event whose write was rolled back is kept here for a retry.
const KEY_PREFIX = "cairnlight-tick-event-v1:";

export function deferEvent(event) {
  return AsyncStorage.setItem(KEY_PREFIX + event.id, JSON.stringify(event));
}

export async function readDeferredEvents() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const values = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  // A value is null if a concurrent redraw deleted it.
  return values.filter((value) => value !== null).map((value) => JSON.parse(value));
}

export function deleteDeferredEvents(ids) {
  return Promise.all(ids.map((id) => AsyncStorage.removeItem(KEY_PREFIX + id)));
}
