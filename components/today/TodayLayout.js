import { useFrameSize } from "../../hooks/useFrameSize";
import { ScenePage, ScenePanel, TodayScene } from "../scene";

const SCENE_HEIGHT_RATIO = 372 / 844;

export default function TodayLayout({ children, ...sceneProps }) {
  const { width, height } = useFrameSize();
  return (
    <ScenePage sky={sceneProps.sky} isFocused={sceneProps.isFocused}>
      <TodayScene {...sceneProps} width={width} height={Math.round(height * SCENE_HEIGHT_RATIO)} />
      <ScenePanel>{children}</ScenePanel>
    </ScenePage>
  );
}
