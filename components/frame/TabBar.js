import Images from "lucide-react-native/icons/images";
import Mail from "lucide-react-native/icons/mail";
import Route from "lucide-react-native/icons/route";
import Settings from "lucide-react-native/icons/settings";
import Sunrise from "lucide-react-native/icons/sunrise";
import { StyleSheet, View } from "react-native";
import { useColors, useThemedStyles } from "../../context/AppearanceContext";
import { useFrameSize } from "../../hooks/useFrameSize";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { layout, radii, spacing } from "../../src/design";
import { Touchable, Typography } from "../ui";

const TABS = [
  { name: "index", label: "Today", icon: Sunrise },
  { name: "trail", label: "Trail", icon: Route },
  { name: "media", label: "Media", icon: Images },
  { name: "postcards", label: "Postcards", icon: Mail },
  { name: "settings", label: "Settings", icon: Settings },
];

// The width of the longest label over its line height, at any text size.
const LABEL_ASPECT_RATIO = 3.75;

/** If large text leaves no room for five labels, only the selected tab shows its own. */
export default function TabBar({ state, navigation, insets }) {
  const colors = useColors();
  const tabWidth = useFrameSize().width / TABS.length;
  const [labelSize, handleLabelLayout] = useLayoutSize();
  const showsAllLabels = (labelSize?.height ?? 0) * LABEL_ASPECT_RATIO <= tabWidth;
  const styles = useThemedStyles(buildStyles);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, icon: Icon }) => {
        const isSelected = state.routes[state.index].name === name;
        return (
          <Touchable
            key={name}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, showsAllLabels && styles.equalTab]}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                color={isSelected ? colors.amber : colors.textMuted}
                size={22}
                strokeWidth={1.8}
              />
            </View>
            {isSelected || showsAllLabels ? (
              <Typography
                variant="small"
                tone={isSelected ? "text" : "textMuted"}
                numberOfLines={1}
                onLayout={handleLabelLayout}
              >
                {label}
              </Typography>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    bar: {
      backgroundColor: colors.page,
      borderTopColor: colors.border,
      borderTopWidth: StyleSheet.hairlineWidth,
      flexDirection: "row",
    },
    tab: {
      alignItems: "center",
      flexGrow: 1,
      flexShrink: 1,
      gap: spacing.xs,
      minWidth: layout.touchTarget,
      paddingVertical: spacing.sm,
    },
    equalTab: { flexBasis: 0 },
    indicator: {
      backgroundColor: colors.page,
      borderRadius: radii.lg,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
    },
    selectedIndicator: { backgroundColor: colors.amberSoft },
  });
}
