import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

// expo-image-picker reports a duration in seconds in a browser and in milliseconds on phones.
const DURATION_UNITS_PER_SECOND = Platform.OS === "web" ? 1 : 1000;

/**
 * Opens the system picker, which requires no permission. Resolves to { type, uri, durationSec },
 * or null if it is cancelled. `durationSec` is null if the picker does not report it.
 */
export async function pickAsset() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ["images", "videos"] });
  if (canceled) return null;

  const [{ type, uri, duration }] = assets;
  const hasDuration = Number.isFinite(duration) && duration > 0;
  return {
    type: type === "video" ? "video" : "photo",
    uri,
    durationSec: hasDuration ? duration / DURATION_UNITS_PER_SECOND : null,
  };
}
