import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useThemedStyles } from "../../context/AppearanceContext";
import { layout, spacing } from "../../src/design";
import RoundButton from "./RoundButton";
import Typography from "./Typography";

/**
 * A page inside the safe area that stays clear of the keyboard. `footer` is pinned below the
 * content. Pass `isScrollable={false}` if `children` contain their own list.
 */
export default function Screen({
  title,
  subtitle,
  onBack,
  onClose,
  headerCenter,
  headerRight,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}) {
  const insets = useSafeAreaInsets();
  const styles = useThemedStyles(buildStyles);
  const hasHeader = Boolean(onBack ?? onClose);
  const heading = title ? (
    <View style={[styles.heading, !hasHeader && styles.topHeading]}>
      <Typography variant="title" level={1}>
        {title}
      </Typography>
      {subtitle ? <Typography tone="textMuted">{subtitle}</Typography> : null}
    </View>
  ) : null;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      {hasHeader ? (
        <View style={styles.header}>
          {onBack ? (
            <RoundButton icon={ChevronLeft} label="Back" onPress={onBack} />
          ) : (
            <RoundButton icon={X} label="Close" onPress={onClose} />
          )}
          {headerCenter}
          <View style={styles.headerRight}>{headerRight}</View>
        </View>
      ) : null}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) },
          ]}
        >
          {heading}
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.fixedContent]}>
          {heading}
          {children}
        </View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    page: { backgroundColor: colors.page, flex: 1 },
    header: {
      alignItems: "center",
      flexDirection: "row",
      justifyContent: "space-between",
      padding: spacing.xs,
      paddingTop: spacing.sm,
    },
    headerRight: { flexDirection: "row", minWidth: layout.touchTarget },
    content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.lg },
    fixedContent: { flexBasis: 0, flexShrink: 1 },
    heading: { gap: spacing.xs, paddingHorizontal: spacing.xs },
    topHeading: { paddingTop: spacing.xxl },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  });
}
