import { useEffect } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import summit from "../../scenes/summit";

const STEP_FILLS = {
  done: "#ffca5c",
  forgiven: "#a9dfa6",
  waiting: "#dcd4f6",
  today: "#e89a34",
  future: "#fffdf4",
};

/** A static painting that fills `width` by `height`. `onReady` runs once it is fully drawn. */
export default function SceneStill({ trail, width, height, onReady }) {
  useEffect(() => {
    onReady?.();
  }, [onReady]);
  const viewHeight = (390 * height) / width;
  const walker = summit.stepPoints[(trail?.walkerDayIndex ?? 1) - 1];
  const top = Math.max(0, Math.min(walker.y - viewHeight * 0.7, 844 - viewHeight));
  return (
    <Svg aria-hidden width={width} height={height} viewBox={`0 ${top} 390 ${viewHeight}`}>
      <Rect width={390} height={844} fill={summit.skyColor} />
      {summit.layers.map(({ fill, path }) => (
        <Path key={path} d={path} fill={fill} />
      ))}
      {trail?.steps.map(({ dayIndex, state }, index) => (
        <Circle
          key={dayIndex}
          cx={summit.stepPoints[index].x}
          cy={summit.stepPoints[index].y}
          r={5}
          fill={STEP_FILLS[state]}
        />
      ))}
      <Path d={`M${walker.x - 6} ${walker.y}l6-24 6 24Z`} fill="#d8573c" />
    </Svg>
  );
}
