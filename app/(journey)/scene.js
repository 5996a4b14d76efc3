import { ScenePicker } from "../../components/scene";
import { Screen } from "../../components/ui";
import { navigateBack } from "../../hooks/navigation";
import { useChallengeController } from "../../hooks/useChallengeController";

export default function SceneScreen() {
  const { challenge, changeChallenge } = useChallengeController();
  return (
    <Screen
      title="Scene"
      subtitle="Your steps come with you."
      onBack={() => navigateBack("/settings")}
    >
      <ScenePicker
        sceneId={challenge.sceneId}
        onSelect={(sceneId) => changeChallenge({ sceneId })}
      />
    </Screen>
  );
}
