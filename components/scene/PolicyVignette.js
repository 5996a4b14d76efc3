import Svg, { Path, Rect } from "react-native-svg";

const POLICY_FILLS = {
  grace: { sky: "#86c4de", ground: "#9cc46e" },
  freeze: { sky: "#b0d6ec", ground: "#e8f8ff" },
  reset: { sky: "#cc6690", ground: "#644c9c" },
};

/** A full-width strip that illustrates `policy`. */
export default function PolicyVignette({ policy, height }) {
  const { sky, ground } = POLICY_FILLS[policy];
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 360 90" preserveAspectRatio="none">
      <Rect width={360} height={90} fill={sky} />
      <Path d="M0 60q120-24 360-6v36H0Z" fill={ground} />
    </Svg>
  );
}
