import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { ClipPath, Defs, LinearGradient, Path, RadialGradient, Stop } from "react-native-svg";

function renderGradient({ type, top, bottom, stops }, id) {
  const stopElements = stops.map(({ offset, color, opacity }) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
  return type === "radial" ? (
    <RadialGradient key={id} id={id}>
      {stopElements}
    </RadialGradient>
  ) : (
    <LinearGradient
      key={id}
      id={id}
      gradientUnits="userSpaceOnUse"
      x1={0}
      y1={top}
      x2={0}
      y2={bottom}
    >
      {stopElements}
    </LinearGradient>
  );
}

function getPaintProps({ strokeWidth, opacity }, paint) {
  if (!strokeWidth) return { fill: paint, fillOpacity: opacity };
  return {
    fill: "none",
    stroke: paint,
    strokeLinecap: "round",
    strokeLinejoin: "round",
    strokeOpacity: opacity,
    strokeWidth,
  };
}

/** Draws shaded `shapes` in one Svg at (`left`, `top`) of its parent. The default unit is a pixel. */
export default function Drawing({ shapes, left = 0, top = 0, ...svgProps }) {
  const idPrefix = useId();
  const listDistinct = (values) => [...new Set(values)];
  const gradients = listDistinct(shapes.map(({ paint }) => paint)).filter(({ stops }) => stops);
  const clipPaths = listDistinct(shapes.map(({ clipPath }) => clipPath)).filter(Boolean);
  const getGradientId = (gradient) => `${idPrefix}gradient${gradients.indexOf(gradient)}`;
  const getClipId = (clipPath) => `${idPrefix}clip${clipPaths.indexOf(clipPath)}`;

  return (
    // The offset is on a wrapper because a capture in the browser applies an Svg's own offset twice.
    <View style={[styles.drawing, { left, top, width: svgProps.width }]}>
      <Svg {...svgProps}>
        <Defs>
          {gradients.map((gradient) => renderGradient(gradient, getGradientId(gradient)))}
          {clipPaths.map((clipPath) => (
            <ClipPath key={getClipId(clipPath)} id={getClipId(clipPath)}>
              <Path d={clipPath} clipRule="nonzero" />
            </ClipPath>
          ))}
        </Defs>
        {shapes.map((shape, index) => (
          <Path
            key={index}
            d={shape.path}
            transform={shape.transform}
            {...(shape.clipPath && {
              clipPath: `url(#${getClipId(shape.clipPath)})`,
              clipRule: "nonzero",
            })}
            {...getPaintProps(
              shape,
              shape.paint.stops ? `url(#${getGradientId(shape.paint)})` : shape.paint,
            )}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: "absolute" },
});
