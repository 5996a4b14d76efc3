import Footprints from "lucide-react-native/icons/footprints";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useLogMissionController } from "../../hooks/useLogMissionController";
import { KIND_ICONS } from "../missions/kinds";
import { Button, MessagePanel, Screen } from "../ui";
import MissionChoice from "./MissionChoice";

function MessageScreen({ children, ...panelProps }) {
  return (
    <Screen>
      <MessagePanel {...panelProps} level={1}>
        {children}
      </MessagePanel>
    </Screen>
  );
}

export default function LogMissionPage() {
  const controller = useLogMissionController();
  const { closeScreen, isSaving, match, refusalMessage, tickedIds, tickMission } = controller;
  const todayButton = <Button label="Go to Today" onPress={closeScreen} />;
  const otherMissionsButton = controller.hasOtherMissions ? (
    <Button
      label="Choose another mission"
      variant="secondary"
      onPress={controller.showAllMissions}
    />
  ) : null;

  if (refusalMessage) {
    return (
      <MessageScreen icon={Hourglass} title="Nothing to tick just now" message={refusalMessage}>
        {todayButton}
      </MessageScreen>
    );
  }
  if (match === null && controller.isDayDone && !isSaving) {
    return (
      <MessageScreen
        icon={Footprints}
        title="Nothing left to tick"
        message="Every mission is done for today."
      >
        {todayButton}
      </MessageScreen>
    );
  }
  if (match === null) {
    return (
      <MissionChoice
        missions={controller.missions}
        tickedIds={tickedIds}
        isUnrecognized={controller.isUnrecognized}
        onTick={tickMission}
        onClose={closeScreen}
      >
        {otherMissionsButton}
      </MissionChoice>
    );
  }

  const missionProps = { icon: KIND_ICONS[match.kind], title: match.spokenText };
  if (tickedIds.includes(match.id) && !isSaving) {
    return (
      <MessageScreen {...missionProps} message="Already ticked for today.">
        {todayButton}
        {otherMissionsButton}
      </MessageScreen>
    );
  }
  return (
    <MessageScreen {...missionProps} message="Tick this mission for today?">
      <Button label="Tick it" isBusy={isSaving} onPress={() => tickMission(match.id)} />
      {otherMissionsButton}
      <Button label="Not now" variant="plain" onPress={closeScreen} />
    </MessageScreen>
  );
}
