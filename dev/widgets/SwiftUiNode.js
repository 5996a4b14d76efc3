import ChevronDown from "lucide-react-native/icons/chevron-down";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { Pressable, Text, View } from "react-native";
import { fontFamilies, radii } from "../../src/design";

const SYMBOL_ICONS = {
  "checkmark.circle.fill": CircleCheck,
  "chevron.down": ChevronDown,
  circle: Circle,
};
const ALIGNMENTS = { leading: "flex-start", firstTextBaseline: "baseline" };

/** In SwiftUI a stack fills an axis if any descendant does. `limit` is "maxWidth" or "maxHeight". */
function isFlexible(node, limit) {
  if (typeof node === "string") return false;
  const frame = node.modifiers.frame?.[0];
  if (node.type === "ProgressView") return limit === "maxWidth";
  return frame?.[limit] === Infinity || node.children.some((child) => isFlexible(child, limit));
}

function getBoxStyle(node, isInRow) {
  const {
    background,
    containerBackground,
    frame: [frame] = [],
    padding: [padding] = [],
  } = node.modifiers;
  const [backgroundColor, shape] = background ?? containerBackground ?? [];
  const [mainLimit, crossLimit] = isInRow ? ["maxWidth", "maxHeight"] : ["maxHeight", "maxWidth"];
  return {
    ...(isFlexible(node, mainLimit) && { flex: 1, minHeight: "auto" }),
    ...(node.type === "Spacer" && { flexGrow: 1, minWidth: node.props.minLength }),
    alignSelf: isFlexible(node, crossLimit) ? "stretch" : "auto",
    backgroundColor,
    borderRadius: shape?.cornerRadius,
    height: frame?.height,
    padding: padding?.all,
    paddingLeft: padding?.leading ?? padding?.horizontal,
    paddingRight: padding?.trailing ?? padding?.horizontal,
    paddingTop: padding?.top,
    width: frame?.width,
  };
}

/** Approximates a node of `evaluateLayout` with React Native views. */
export default function SwiftUiNode({ node, isInRow = false, onPress }) {
  const { type, props, modifiers } = node;
  const style = getBoxStyle(node, isInRow);
  const color = modifiers.foregroundStyle?.[0];

  if (type === "Text") {
    const { size, design } = modifiers.font[0];
    const fontFamily = design === "serif" ? fontFamilies.heading : fontFamilies.medium;
    return (
      <Text numberOfLines={modifiers.lineLimit?.[0]} style={{ color, fontFamily, fontSize: size }}>
        {node.children}
      </Text>
    );
  }
  if (type === "Image") {
    const Icon = SYMBOL_ICONS[props.systemName];
    return (
      <View style={[style, { alignItems: "center", justifyContent: "center" }]}>
        <Icon color={props.color} size={props.size} />
      </View>
    );
  }
  if (type === "Capsule") {
    return <View style={[style, { backgroundColor: color, borderRadius: radii.full }]} />;
  }
  if (type === "ProgressView") {
    const [tint] = modifiers.tint;
    const bar = { borderRadius: radii.full, height: 4 };
    return (
      <View style={style}>
        <View style={[bar, { backgroundColor: `${tint}33` }]}>
          <View style={[bar, { backgroundColor: tint, width: `${props.value * 100}%` }]} />
        </View>
      </View>
    );
  }

  const children = node.children.map((child, index) => (
    <SwiftUiNode key={index} node={child} isInRow={type === "HStack"} onPress={onPress} />
  ));
  if (type === "ZStack") {
    return (
      <View style={[style, { justifyContent: "center" }]}>
        {children[0]}
        <View style={{ position: "absolute", right: 0 }}>{children[1]}</View>
      </View>
    );
  }
  if (type === "Button") {
    const label = [modifiers.accessibilityLabel, modifiers.accessibilityValue ?? []]
      .flat()
      .join(", ");
    return (
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress(props.onPress())}
        style={style}
      >
        {children}
      </Pressable>
    );
  }
  const stackStyle = {
    alignItems: ALIGNMENTS[props.alignment] ?? "center",
    flexDirection: type === "HStack" ? "row" : "column",
    flexShrink: isInRow ? 1 : 0,
    gap: props.spacing,
  };
  return <View style={[stackStyle, style]}>{children}</View>;
}
