import ListChecks from "lucide-react-native/icons/list-checks";
import { EditableMissionList } from "../../components/missions";
import { SetupProgress } from "../../components/setup";
import { Button, Notice, Screen } from "../../components/ui";
import { useGuideController } from "../../hooks/useGuideController";

export default function GuideScreen() {
  const guide = useGuideController();
  const footer = (
    <>
      <Button
        label="Classic five"
        icon={ListChecks}
        variant="secondary"
        onPress={guide.applyClassicPreset}
      />
      <Button label="Next" onPress={guide.goNext} />
    </>
  );
  return (
    <Screen
      title="What would you like to do each day?"
      headerCenter={<SetupProgress stepNumber={1} />}
      footer={footer}
      onBack={guide.goBack}
    >
      <EditableMissionList title="Your missions, in your own words" {...guide.missionList} />
      {guide.isMissingMissions ? <Notice message="Add a mission, or choose Classic five." /> : null}
    </Screen>
  );
}
