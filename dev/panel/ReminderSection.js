import { Typography } from "../../components/ui";
import { useDevSetting } from "../devSettings";
import PanelSection from "./PanelSection";

export default function ReminderSection() {
  const reminders = useDevSetting("scheduledReminders") ?? [];
  if (reminders.length === 0) return null;
  return (
    <PanelSection title={`${reminders.length} reminders scheduled`}>
      {reminders.slice(0, 3).map(({ id, localDateTime, title, body }) => (
        <Typography key={id} variant="detail">
          {localDateTime}: {title}. {body}
        </Typography>
      ))}
    </PanelSection>
  );
}
