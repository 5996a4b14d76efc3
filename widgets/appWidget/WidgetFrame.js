import { FlexWidget } from "react-native-android-widget";
import { radii } from "../../src/design";

export default function WidgetFrame({ colors, padding, ...props }) {
  return (
    <FlexWidget {...props} style={{ ...styles.frame, backgroundColor: colors.page, padding }} />
  );
}

const styles = {
  frame: { borderRadius: radii.xl, height: "match_parent", width: "match_parent" },
};
