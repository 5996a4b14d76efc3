import { PolicyPicker, SetupProgress } from "../../components/setup";
import { Button, Screen } from "../../components/ui";
import { POLICY_COPY } from "../../constants/policies";
import { usePolicyController } from "../../hooks/usePolicyController";

export default function PolicyScreen() {
  const { policy, graceAllowance, selectPolicy, selectAllowance, goBack, goNext } =
    usePolicyController();
  return (
    <Screen
      title="When life happens"
      subtitle="Choose now what a missed day will mean."
      headerCenter={<SetupProgress stepNumber={2} />}
      footer={<Button label={`Continue with ${POLICY_COPY[policy].name}`} onPress={goNext} />}
      onBack={goBack}
    >
      <PolicyPicker
        policy={policy}
        graceAllowance={graceAllowance}
        onSelectPolicy={selectPolicy}
        onSelectAllowance={selectAllowance}
      />
    </Screen>
  );
}
