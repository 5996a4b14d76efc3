import Keyboard from "lucide-react-native/icons/keyboard";
import ListChecks from "lucide-react-native/icons/list-checks";
import Mic from "lucide-react-native/icons/mic";
import Square from "lucide-react-native/icons/square";
import { StyleSheet, View } from "react-native";
import { CLASSIC_PRESET } from "../../constants/presets";
import { useColors, useThemedStyles } from "../../context/AppearanceContext";
import { layout, radii, spacing } from "../../src/design";
import { Button, Touchable, Typography } from "../ui";

const MICROPHONE_SIZE = 76;

/** Pass null as `onSelectPreset` to leave out the preset button. */
export default function AnswerControls({ isListening, onType, onToggleListening, onSelectPreset }) {
  const colors = useColors();
  const styles = useThemedStyles(buildStyles);
  const buttonProps = { variant: "secondary", isCompact: true, style: styles.button };
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <Button {...buttonProps} label="Type" icon={Keyboard} onPress={onType} />
      </View>
      <Touchable
        label={isListening ? "Stop listening" : "Speak your answer"}
        onPress={onToggleListening}
        style={styles.microphoneRing}
      >
        <View style={styles.microphone}>
          {isListening ? (
            <Square color={colors.onAmber} fill={colors.onAmber} size={layout.iconSize} />
          ) : (
            <Mic color={colors.onAmber} size={26} />
          )}
        </View>
      </Touchable>
      <View style={styles.side}>
        {onSelectPreset ? (
          <Button
            {...buttonProps}
            label={CLASSIC_PRESET.name}
            icon={ListChecks}
            onPress={() => onSelectPreset(CLASSIC_PRESET)}
          />
        ) : (
          <Typography variant="small" tone="textMuted" align="center">
            Heard only by this phone
          </Typography>
        )}
      </View>
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    row: { alignItems: "center", flexDirection: "row", gap: spacing.sm },
    side: { flex: 1 },
    button: { flexWrap: "wrap", alignContent: "center", paddingHorizontal: spacing.sm, rowGap: 0 },
    microphoneRing: {
      backgroundColor: colors.amberSoft,
      borderRadius: radii.full,
      height: MICROPHONE_SIZE,
      padding: spacing.sm,
      width: MICROPHONE_SIZE,
    },
    microphone: {
      alignItems: "center",
      backgroundColor: colors.amber,
      borderRadius: radii.full,
      flex: 1,
      justifyContent: "center",
    },
  });
}
