import { DAY_STATE_LABELS } from "../../constants/dayStates";
import { Checklist } from "../missions";
import { Sheet } from "../ui";

export default function DaySheet({ step, checklist, onClose }) {
  return (
    <Sheet title={`Day ${step.dayIndex}`} subtitle={DAY_STATE_LABELS[step.state]} onClose={onClose}>
      {step.date ? <Checklist {...checklist} /> : null}
    </Sheet>
  );
}
