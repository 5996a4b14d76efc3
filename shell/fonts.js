import { Fraunces_400Regular_Italic } from "@expo-google-fonts/fraunces/400Regular_Italic";
import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { loadAsync } from "expo-font";
import { Platform } from "react-native";
import { logError } from "../services/logError";
import { fontFamilies } from "../src/design";

/** Loads the bundled fonts. Browsers re-render text when a font arrives, so they do not wait. */
export async function loadFonts() {
  const loading = loadAsync({
    [fontFamilies.heading]: Fraunces_600SemiBold,
    [fontFamilies.italic]: Fraunces_400Regular_Italic,
    [fontFamilies.regular]: Inter_400Regular,
    [fontFamilies.medium]: Inter_500Medium,
    [fontFamilies.semibold]: Inter_600SemiBold,
  }).catch(logError);
  if (Platform.OS !== "web") await loading;
}
