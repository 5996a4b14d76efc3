import { FlexWidget } from "react-native-android-widget";
import { WIDGET_THEME } from "../widgetTheme";

export default function Cairn({ scale }) {
  return (
    <FlexWidget style={{ alignItems: "center" }}>
      {WIDGET_THEME.cairn.map(({ width, height, color }) => (
        <FlexWidget
          key={width}
          style={{
            backgroundColor: color,
            borderRadius: Math.round((height * scale) / 2),
            height: Math.round(height * scale),
            marginBottom: Math.round(scale),
            width: Math.round(width * scale),
          }}
        />
      ))}
    </FlexWidget>
  );
}
