import Hourglass from "lucide-react-native/icons/hourglass";
import { useLogMissionController } from "../../hooks/useLogMissionController";
import { KIND_ICONS } from "../missions/kinds";
import { Button, CheckCircle, ListGroup, ListRow, MessagePanel, Screen } from "../ui";

function getHeading({ match, isUnrecognized }, isAlreadyTicked) {
  if (isAlreadyTicked) return { title: "Already ticked", subtitle: "This one is done for today." };
  if (match) return { title: "Tick this mission?", subtitle: "It will count for today." };
  return {
    title: "Which mission?",
    subtitle: isUnrecognized
      ? "That name doesn’t match any of today’s missions. Tap the one you did."
      : "Tap the one you did, and it will count for today.",
  };
}

export default function LogMissionPage() {
  const controller = useLogMissionController();
  const { closeScreen, isSaving, match, refusalMessage, tickedIds, tickMission } = controller;

  if (refusalMessage && !isSaving) {
    return (
      <Screen>
        <MessagePanel
          icon={Hourglass}
          level={1}
          title="Nothing to tick just now"
          message={refusalMessage}
        >
          <Button label="Go to Today" onPress={closeScreen} />
        </MessagePanel>
      </Screen>
    );
  }

  const isAlreadyTicked = match !== null && tickedIds.includes(match.id) && !isSaving;
  const footer = isAlreadyTicked ? (
    <Button label="Go to Today" onPress={closeScreen} />
  ) : (
    <>
      {match ? (
        <Button label="Tick it" isBusy={isSaving} onPress={() => tickMission(match.id)} />
      ) : null}
      <Button label="Not now" variant="plain" onPress={closeScreen} />
    </>
  );

  return (
    <Screen {...getHeading(controller, isAlreadyTicked)} onBack={closeScreen} footer={footer}>
      <ListGroup>
        {controller.missions.map(({ id, kind, spokenText }) => {
          const isTicked = tickedIds.includes(id);
          return (
            <ListRow
              key={id}
              icon={KIND_ICONS[kind]}
              label={spokenText}
              value={isTicked ? "Done" : null}
              accessory={<CheckCircle isChecked={isTicked} />}
              onPress={isTicked ? null : () => tickMission(id)}
            />
          );
        })}
      </ListGroup>
      {controller.hasOtherMissions ? (
        <Button
          label="Choose another mission"
          variant="secondary"
          onPress={controller.showAllMissions}
        />
      ) : null}
    </Screen>
  );
}
