import { Redirect } from "expo-router";
import { FinishView } from "../../components/today";
import { useFinishController } from "../../hooks/useFinishController";

export default function FinishScreen() {
  const { challenge, closeScreen, isCompleted, openPostcard, statistics, trail } =
    useFinishController();
  if (!isCompleted) return <Redirect href="/" />;
  return (
    <FinishView
      sceneId={challenge.sceneId}
      trail={trail}
      statistics={statistics}
      onOpenPostcard={openPostcard}
      onClose={closeScreen}
    />
  );
}
