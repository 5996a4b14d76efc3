import Images from "lucide-react-native/icons/images";
import Mail from "lucide-react-native/icons/mail";
import Route from "lucide-react-native/icons/route";
import Settings from "lucide-react-native/icons/settings";
import Sunrise from "lucide-react-native/icons/sunrise";
import { StyleSheet, View } from "react-native";
import { useColors, useThemedStyles } from "../../context/AppearanceContext";
import { radii, spacing } from "../../src/design";
import { Touchable, Typography } from "../ui";

const TABS = [
  { name: "index", label: "Today", icon: Sunrise },
  { name: "trail", label: "Trail", icon: Route },
  { name: "media", label: "Media", icon: Images },
  { name: "postcards", label: "Postcards", icon: Mail },
  { name: "settings", label: "Settings", icon: Settings },
];

export default function TabBar({ state, navigation, insets }) {
  const colors = useColors();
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
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                color={isSelected ? colors.amber : colors.textMuted}
                size={22}
                strokeWidth={1.8}
              />
            </View>
            <Typography
              variant="small"
              tone={isSelected ? "text" : "textMuted"}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </Typography>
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
    tab: { alignItems: "center", flex: 1, gap: spacing.xs, paddingVertical: spacing.sm },
    indicator: {
      backgroundColor: colors.page,
      borderRadius: radii.lg,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
    selectedIndicator: { backgroundColor: colors.amberSoft },
  });
}
