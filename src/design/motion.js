import { Platform } from "react-native";

export const motion = {
  shortMs: 100,
  mediumMs: 200,
  longMs: 300,
  pressedOpacity: 0.7,
  pressedScale: 0.985,
  disabledOpacity: 0.45,
  // react-native-web has no native animation driver and warns if one is requested.
  useNativeDriver: Platform.OS !== "web",
};
