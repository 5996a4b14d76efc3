import { useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useDispatch } from "react-redux";
import { Button, Screen, Touchable } from "../../components/ui";
import { useColors } from "../../context/AppearanceContext";
import { layout, radii } from "../../src/design";
import { changeLocation } from "../../store/sky/skyThunks";
import { useTestApi } from "../useTestApi";
import BackendSection from "./BackendSection";
import BillingSection from "./BillingSection";
import ClockSection from "./ClockSection";
import HealthSection from "./HealthSection";
import MediaSection from "./MediaSection";
import ReminderSection from "./ReminderSection";
import SampleSection from "./SampleSection";
import ShortcutSection from "./ShortcutSection";
import SkySection from "./SkySection";
import VoiceSection from "./VoiceSection";
import WidgetSection from "./WidgetSection";

export default function DevPanel() {
  const dispatch = useDispatch();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);
  useTestApi();

  if (!isOpen) {
    return (
      <View role="complementary" testID="dev-panel-handle" style={styles.handleArea}>
        <Touchable label="Open dev panel" onPress={() => setIsOpen(true)} style={styles.handle}>
          <View style={[styles.handleBar, { backgroundColor: colors.amber }]} />
        </Touchable>
      </View>
    );
  }
  return (
    <Modal transparent aria-label="Dev panel" onRequestClose={closePanel}>
      <SafeAreaProvider style={styles.panel}>
        <Screen title="Dev panel" footer={<Button label="Close dev panel" onPress={closePanel} />}>
          <ClockSection onDone={closePanel} />
          <SampleSection onDone={closePanel} />
          <MediaSection onDone={closePanel} />
          <SkySection onDone={closePanel} />
          <BackendSection onWeatherChange={() => dispatch(changeLocation({ cache: null }))} />
          <BillingSection onDone={closePanel} />
          <VoiceSection />
          <ReminderSection />
          <HealthSection onDone={closePanel} />
          <ShortcutSection onDone={closePanel} />
          <WidgetSection onDone={closePanel} />
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // The handle sits in the page margin, where no screen has a control.
  handleArea: { position: "absolute", right: 0, top: "26%" },
  handle: { alignItems: "flex-end", height: 56, width: 16 },
  handleBar: {
    borderBottomLeftRadius: radii.sm,
    borderTopLeftRadius: radii.sm,
    flex: 1,
    opacity: 0.7,
    width: 5,
  },
  panel: { alignSelf: "flex-end", maxWidth: layout.columnWidth, width: "100%" },
});
