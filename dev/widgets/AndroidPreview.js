import { Children } from "react";
import { Pressable, ScrollView, Text, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { useSelector } from "react-redux";
import { useColors } from "../../context/AppearanceContext";
import { fontFamilies } from "../../src/design";
import { createTaskHandler } from "../../widgets/appWidget/createTaskHandler";
import { renderAppWidget } from "../../widgets/appWidget/renderAppWidget";
import { selectWidgetViews } from "../../widgets/selectWidgetViews";

const SIZES = {
  small: { width: 160, height: 210 },
  medium: { width: 338, height: 222 },
  large: { width: 338, height: 356 },
};

/** Converts a react-native-android-widget style to its closest React Native style. */
function convertStyle({ flexGap, fontFamily, width, height, ...style } = {}) {
  const convertSize = (size) => (size === "match_parent" ? "100%" : size);
  return {
    alignItems: style.flexDirection === "row" ? "baseline" : "flex-start",
    fontFamily: fontFamily?.startsWith("Fraunces") ? fontFamilies.heading : fontFamilies.medium,
    gap: flexGap,
    height: convertSize(height),
    width: convertSize(width),
    ...(flexGap && { alignItems: "flex-start" }),
    ...style,
  };
}

function WidgetNode({ element: { type, props }, onClick }) {
  if (!type.__name__) return <WidgetNode element={type(props)} onClick={onClick} />;

  const style = convertStyle(props.style);
  const children = Children.toArray(props.children).map((child) => (
    <WidgetNode key={child.key} element={child} onClick={onClick} />
  ));
  if (type.__name__ === "ListWidget")
    return <ScrollView style={{ width: "100%" }}>{children}</ScrollView>;
  if (type.__name__ === "SvgWidget") {
    return (
      <View style={style}>
        <SvgXml xml={props.svg} width="100%" height="100%" />
      </View>
    );
  }
  if (type.__name__ === "TextWidget") {
    return (
      <Text numberOfLines={props.maxLines} style={style}>
        {props.text}
      </Text>
    );
  }
  if (!props.clickAction) return <View style={style}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel}
      onPress={() => onClick(props)}
      style={style}
    >
      {children}
    </Pressable>
  );
}

/** Draws the Android widget's real element tree, and sends taps to its real task handler. */
export default function AndroidPreview({ size, runtime, onOpenUrl }) {
  const { scheme } = useColors();
  const { today } = useSelector((state) => state.journey);
  const [view] = selectWidgetViews(runtime.store.getState(), today, 1);
  const handleWidgetTask = createTaskHandler({ loadRuntime: async () => runtime });

  function handleClick({ clickAction, clickActionData }) {
    if (clickAction === "OPEN_URI") return onOpenUrl(clickActionData.uri);
    const clickedAtMs = runtime.services.clock.now().getTime();
    return handleWidgetTask({
      widgetAction: "WIDGET_CLICK",
      clickActionData: { ...clickActionData, clickedAtMs },
    });
  }

  return (
    <View style={SIZES[size]}>
      <WidgetNode element={renderAppWidget(view, SIZES[size])[scheme]} onClick={handleClick} />
    </View>
  );
}
