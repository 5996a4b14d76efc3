import Bell from "lucide-react-native/icons/bell";
import Moon from "lucide-react-native/icons/moon";
import { ListGroup, SwitchRow } from "../ui";
import TimeRow from "./TimeRow";

export default function ReminderControls({ settings, onChange }) {
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={Bell}
          label="Daily reminder"
          description="One gentle note, at a time you choose"
          isOn={settings.isReminderOn}
          onChange={(isReminderOn) => onChange({ isReminderOn })}
        />
        {settings.isReminderOn ? (
          <TimeRow
            label="Reminder time"
            time={settings.reminderTime}
            onChange={(reminderTime) => onChange({ reminderTime })}
          />
        ) : null}
      </ListGroup>
      <ListGroup>
        <SwitchRow
          icon={Moon}
          label="Evening nudge"
          description="Says what is left, if anything is"
          isOn={settings.isNudgeOn}
          onChange={(isNudgeOn) => onChange({ isNudgeOn })}
        />
        {settings.isNudgeOn ? (
          <TimeRow
            label="Nudge time"
            time={settings.nudgeTime}
            onChange={(nudgeTime) => onChange({ nudgeTime })}
          />
        ) : null}
      </ListGroup>
    </>
  );
}
