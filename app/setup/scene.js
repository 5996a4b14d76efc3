import { ScenePicker } from "../../components/scene";
import { SetupProgress } from "../../components/setup";
import { Button, Screen, TextField } from "../../components/ui";
import { useSceneSetupController } from "../../hooks/useSceneSetupController";

export default function SceneSetupScreen() {
  const setup = useSceneSetupController();
  return (
    <Screen
      title="Where will you walk?"
      subtitle="You can change the scene later."
      headerCenter={<SetupProgress stepNumber={3} />}
      footer={
        <Button
          label="Begin"
          disabled={Boolean(setup.titleError)}
          isBusy={setup.isSubmitting}
          onPress={setup.submitDraft}
        />
      }
      onBack={setup.goBack}
    >
      <TextField
        label="Challenge name"
        value={setup.title}
        error={setup.titleError}
        returnKeyType="done"
        onChangeText={setup.changeTitle}
      />
      <ScenePicker sceneId={setup.sceneId} onSelect={setup.selectScene} />
    </Screen>
  );
}
