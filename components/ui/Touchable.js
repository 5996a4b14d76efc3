import { Pressable, StyleSheet } from "react-native";
import { useIsMotionReduced } from "../../context/AppearanceContext";
import { motion } from "../../src/design";
import { getKeyboardProps } from "./keyboardProps";

/** The base of every control. It requires an accessible `label` and shows a pressed state. */
export default function Touchable({
  label,
  role = "button",
  disabled = false,
  onPress,
  style,
  ...props
}) {
  const isMotionReduced = useIsMotionReduced();
  if (!label) throw new TypeError("Touchable requires a non-empty `label` prop");

  return (
    <Pressable
      aria-label={label}
      role={role}
      disabled={disabled}
      onPress={onPress}
      {...getKeyboardProps({ role, disabled, onPress })}
      {...props}
      style={({ pressed }) => [
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: motion.disabledOpacity },
  pressed: { opacity: motion.pressedOpacity },
  scaled: { transform: [{ scale: motion.pressedScale }] },
});
