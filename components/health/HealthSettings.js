import HeartPulse from "lucide-react-native/icons/heart-pulse";
import { useHealthController } from "../../hooks/useHealthController";
import { KIND_ICONS } from "../missions/kinds";
import { ListGroup, MessagePanel, Notice, SwitchRow } from "../ui";
import AccessHelp from "./AccessHelp";

const SAMPLE_LABELS = { workout: "Workouts", water: "Water", mindful: "Mindful minutes" };

export default function HealthSettings() {
  const controller = useHealthController();
  const { access, health, isEnabled, missions } = controller;

  if (!health) {
    return (
      <MessagePanel
        icon={HeartPulse}
        title="This one needs your phone"
        message="A browser can’t read Apple Health or Health Connect. Switch it on in Cairnlight for iPhone or Android."
      />
    );
  }

  const isReadable = access === "readable";
  return (
    <>
      <ListGroup footer="Cairnlight only reads, and never writes. Health data stays on this phone and is left out of every copy.">
        <SwitchRow
          icon={HeartPulse}
          label={`Read from ${health.name}`}
          isOn={isEnabled}
          onChange={controller.switchHealth}
        />
      </ListGroup>
      {isReadable && missions.length > 0 ? (
        <ListGroup title="Linked missions">
          {missions.map(({ id, kind, spokenText, healthLinked }) => (
            <SwitchRow
              key={id}
              icon={KIND_ICONS[kind]}
              label={spokenText}
              description={SAMPLE_LABELS[kind]}
              isOn={healthLinked}
              onChange={(isOn) => controller.linkMission(id, isOn)}
            />
          ))}
        </ListGroup>
      ) : null}
      {isReadable && missions.length === 0 ? (
        <Notice
          title="No missions to link"
          message="Add a workout, water or mindful mission, and it will appear here."
        />
      ) : null}
      {access ? (
        <AccessHelp
          access={access}
          health={health}
          onRequestAccess={controller.requestAccess}
          onOpenStore={controller.openStore}
        />
      ) : null}
    </>
  );
}
