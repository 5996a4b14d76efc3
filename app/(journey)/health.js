import { HealthSettings } from "../../components/health";
import { Screen } from "../../components/ui";
import { navigateBack } from "../../hooks/navigation";

export default function HealthScreen() {
  return (
    <Screen
      title="Health"
      subtitle="Workouts, water and mindful minutes, offered on Today. Nothing counts until you say so."
      onBack={() => navigateBack("/settings")}
    >
      <HealthSettings />
    </Screen>
  );
}
