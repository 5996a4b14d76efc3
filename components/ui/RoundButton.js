import { StyleSheet } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { layout, radii } from "../../src/design";
import Touchable from "./Touchable";

/** An icon-only button. `tone` and `background` are colour tokens. */
export default function RoundButton({ icon: Icon, tone = "text", background, style, ...props }) {
  const colors = useColors();
  return (
    <Touchable {...props} style={[styles.button, { backgroundColor: colors[background] }, style]}>
      <Icon color={colors[tone]} size={layout.iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radii.full,
    height: layout.touchTarget,
    justifyContent: "center",
    width: layout.touchTarget,
  },
});
