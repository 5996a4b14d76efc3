import { Redirect } from "expo-router";
import { RestPlanner } from "../../components/trail";
import { Button, Screen } from "../../components/ui";
import { useRestController } from "../../hooks/useRestController";

export default function RestScreen() {
  const { closeScreen, confirmRest, endRestEarly, isActive, planner } = useRestController();
  if (!isActive) return <Redirect href="/trail" />;
  return (
    <Screen
      title={planner.isPlanned ? "Your rest" : "Take a rest"}
      subtitle="For illness or travel. The trail waits, and no forgiven day is used."
      footer={
        planner.isPlanned ? (
          <Button label="End the rest early" onPress={endRestEarly} />
        ) : (
          <Button label="Plan this rest" onPress={confirmRest} />
        )
      }
      onBack={closeScreen}
    >
      <RestPlanner {...planner} />
    </Screen>
  );
}
