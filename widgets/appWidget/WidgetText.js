import { TextWidget } from "react-native-android-widget";

// The file names of the fonts that app.json lists for react-native-android-widget.
const SERIF_FONT = "Fraunces_600SemiBold";
const SANS_FONT = "Inter_500Medium";

export default function WidgetText({
  size,
  color,
  isSerif = false,
  lineCount = 1,
  style,
  ...props
}) {
  return (
    <TextWidget
      {...props}
      maxLines={lineCount}
      truncate="END"
      style={{ color, fontFamily: isSerif ? SERIF_FONT : SANS_FONT, fontSize: size, ...style }}
    />
  );
}
