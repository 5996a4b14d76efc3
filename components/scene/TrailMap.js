import { ScrollView, StyleSheet } from "react-native";
import { DAY_STATE_LABELS } from "../../constants/dayStates";
import { useFrameSize } from "../../hooks/useFrameSize";
import summit from "../../scenes/summit";
import { darkColors, spacing } from "../../src/design";
import { Touchable, Typography } from "../ui";
import SceneStill from "./SceneStill";

function getStepLabel({ dayIndex, state, sideMarks }) {
  const earlierLabels = sideMarks.map((mark) => `${DAY_STATE_LABELS[mark]} earlier`);
  return `Day ${dayIndex}, ${[DAY_STATE_LABELS[state], ...earlierLabels].join(", ").toLowerCase()}`;
}

/** The whole map, filling its parent. `onStepPress` receives a day number. */
export default function TrailMap({ title, sceneId, trail, onStepPress }) {
  const { width } = useFrameSize();
  const scale = width / 390;
  return (
    <ScrollView>
      <SceneStill sceneId={sceneId} trail={trail} width={width} height={844 * scale} />
      <Typography variant="title" level={1} style={styles.title}>
        {title}
      </Typography>
      {trail.steps.map((step, index) => (
        <Touchable
          key={step.dayIndex}
          label={getStepLabel(step)}
          onPress={() => onStepPress(step.dayIndex)}
          style={[
            styles.step,
            { left: summit.stepPoints[index].x * scale, top: summit.stepPoints[index].y * scale },
          ]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  title: { color: darkColors.text, left: spacing.xl, position: "absolute", top: spacing.xxxl },
  step: { height: 10, margin: -5, position: "absolute", width: 10 },
});
