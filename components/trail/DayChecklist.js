import { useChecklist } from "../../hooks/useChecklist";
import { Checklist } from "../missions";

/** The current challenge's checklist for `date`. Only today and yesterday can be changed. */
export default function DayChecklist({ date }) {
  return <Checklist {...useChecklist(date)} />;
}
