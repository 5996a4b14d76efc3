import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { useRef, useState } from "react";
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useThemedStyles } from "../../context/AppearanceContext";
import { useModalTurn } from "../../hooks/useModalTurn";
import { layout, motion, radii, spacing } from "../../src/design";
import Toast from "../frame/Toast";
import RoundButton from "../ui/RoundButton";
import Typography from "../ui/Typography";
import DiscardPrompt from "./DiscardPrompt";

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
 * A modal bottom sheet, open while it is mounted. It waits for any earlier sheet to close.
 *
 * `onClose` runs on the close button, the scrim, a drag down, Escape and Android's back button.
 * With `hasUnsavedInput` the sheet asks first, and while `isBusy` it cannot be closed.
 * `header` renders above the title. `initialFocusRef` is focused once the sheet has opened.
 */
export default function ModalSheet({
  title,
  subtitle,
  header,
  footer,
  hasUnsavedInput = false,
  isBusy = false,
  initialFocusRef,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const styles = useThemedStyles(buildStyles);
  const scrollRef = useRef(null);
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const hasTurn = useModalTurn();
  if (!hasTurn) return null;

  function requestClose() {
    if (isBusy) return;
    if (!hasUnsavedInput) {
      onClose();
      return;
    }
    Keyboard.dismiss();
    scrollRef.current.scrollTo({ y: 0, animated: false });
    setIsCloseRequested(true);
  }

  function discardInput() {
    setIsCloseRequested(false);
    onClose();
  }

  function handleSnap(index) {
    if (index === 0) initialFocusRef?.current.focus({ preventScroll: true });
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.column}>
          <View style={styles.container} onAccessibilityEscape={requestClose}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={requestClose}
              style={styles.dismissArea}
            />
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animationConfigs={ANIMATION_CONFIG}
              backgroundComponent={SheetBackground}
              handleComponent={SheetHandle}
              enablePanDownToClose={!hasUnsavedInput && !isBusy}
              topInset={insets.top + spacing.xxl}
              overDragResistanceFactor={0}
              onChange={handleSnap}
              onClose={onClose}
            >
              <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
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
                    <RoundButton
                      icon={X}
                      label="Close"
                      background="control"
                      disabled={isBusy}
                      onPress={requestClose}
                    />
                  </View>
                  {isCloseRequested && hasUnsavedInput ? (
                    <DiscardPrompt
                      onKeep={() => setIsCloseRequested(false)}
                      onDiscard={discardInput}
                    />
                  ) : null}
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
