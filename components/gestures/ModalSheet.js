import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useThemedStyles } from "../../context/AppearanceContext";
import { layout, motion, radii, spacing } from "../../src/design";
import Toast from "../frame/Toast";
import RoundButton from "../ui/RoundButton";
import Typography from "../ui/Typography";

const ANIMATION_CONFIG = { duration: motion.longMs };

// The library's default background and handle declare an "adjustable" role without a value.
function SheetBackground({ style }) {
  const styles = useThemedStyles(buildStyles);
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useThemedStyles(buildStyles);
  return <View style={styles.handle} />;
}

/**
 * `onClose` runs on the close button, the scrim, a drag down, Escape and Android's back button.
 * With `hasUnsavedInput`, the scrim and the drag do nothing, so a stray touch discards no text.
 * `header` renders above the title.
 */
export default function ModalSheet({
  title,
  subtitle,
  header,
  footer,
  hasUnsavedInput = false,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const styles = useThemedStyles(buildStyles);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.column}>
          <View style={styles.container} onAccessibilityEscape={onClose}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={hasUnsavedInput ? undefined : onClose}
              style={styles.dismissArea}
            />
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animationConfigs={ANIMATION_CONFIG}
              backgroundComponent={SheetBackground}
              handleComponent={SheetHandle}
              enablePanDownToClose={!hasUnsavedInput}
              topInset={insets.top + spacing.xxl}
              onClose={onClose}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
                  {header}
                  <View style={styles.titleRow}>
                    <View style={styles.titles}>
                      <Typography variant="heading" level={1}>
                        {title}
                      </Typography>
                      {subtitle ? (
                        <Typography variant="detail" tone="textMuted">
                          {subtitle}
                        </Typography>
                      ) : null}
                    </View>
                    <RoundButton icon={X} label="Close" background="control" onPress={onClose} />
                  </View>
                  {children}
                  {footer ? <View style={styles.footer}>{footer}</View> : null}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
        <Toast />
      </GestureHandlerRootView>
    </Modal>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    scrim: { backgroundColor: colors.scrim, flex: 1 },
    column: { alignSelf: "center", flex: 1, maxWidth: layout.columnWidth, width: "100%" },
    container: { flex: 1 },
    dismissArea: { flex: 1, outlineWidth: 0 },
    background: {
      backgroundColor: colors.page,
      borderColor: colors.border,
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
      borderTopWidth: 1,
    },
    handle: {
      alignSelf: "center",
      backgroundColor: colors.outline,
      borderRadius: radii.full,
      height: 4,
      marginVertical: spacing.sm,
      width: 36,
    },
    content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
    titleRow: { alignItems: "center", flexDirection: "row", gap: spacing.md },
    titles: { flex: 1 },
    footer: { gap: spacing.sm },
  });
}
