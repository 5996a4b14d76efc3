import { router } from "expo-router";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "react-redux";
import { ChoiceChips, Typography } from "../../components/ui";
import { useColors } from "../../context/AppearanceContext";
import { useServices } from "../../context/ServicesContext";
import { refreshApp } from "../../shell/lifecycle";
import { spacing } from "../../src/design";
import { APP_URL } from "../../widgets/presentView";
import AndroidPreview from "../widgets/AndroidPreview";
import { browserWidgetHost } from "../widgets/browserWidgetHost";
import IosPreview from "../widgets/IosPreview";
import PanelSection from "./PanelSection";

const PREVIEWS = { ios: IosPreview, android: AndroidPreview };

const PLATFORM_OPTIONS = [
  { value: "ios", label: "iPhone" },
  { value: "android", label: "Android" },
];

const SIZE_OPTIONS = [
  { value: "small", label: "Small" },
  { value: "medium", label: "Medium" },
  { value: "large", label: "Large" },
];

export default function WidgetSection({ onDone }) {
  const colors = useColors();
  const runtime = { store: useStore(), services: useServices() };
  const [platform, setPlatform] = useState("ios");
  const [size, setSize] = useState("medium");
  // A phone has the real widgets.
  if (runtime.services.widgetHost !== browserWidgetHost) return null;

  async function openApp(url = APP_URL) {
    await refreshApp(runtime);
    onDone();
    router.navigate(url.replace(APP_URL, "/"));
  }

  const Preview = PREVIEWS[platform];
  return (
    <PanelSection title="Widget" actions={[{ label: "Open the app", onPress: () => openApp() }]}>
      <ChoiceChips
        label="Widget platform"
        options={PLATFORM_OPTIONS}
        value={platform}
        onChange={setPlatform}
      />
      <ChoiceChips label="Widget size" options={SIZE_OPTIONS} value={size} onChange={setSize} />
      <ScrollView
        horizontal
        role="group"
        aria-label="Widget preview"
        style={[styles.preview, { backgroundColor: colors.sage }]}
        contentContainerStyle={styles.previewContent}
      >
        <Preview size={size} runtime={runtime} onOpenUrl={openApp} />
      </ScrollView>
      <Typography variant="detail" tone="textMuted">
        An iPhone tap is queued until the app next opens. An Android tap is saved at once.
      </Typography>
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  preview: { marginHorizontal: -spacing.lg },
  previewContent: { flexGrow: 1, justifyContent: "center", paddingVertical: spacing.md },
});
