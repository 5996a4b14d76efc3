import { memo } from "react";
import { useSelector } from "react-redux";
import { selectMissionSuggestion } from "../../store/health/selectors";
import { createLazyComponent } from "../ui";

const SuggestionChip = createLazyComponent(() => import("./SuggestionChip"));

/** Renders inside every mission's card, and is null unless that card has the current suggestion. */
function HealthChip({ mission, date }) {
  const suggestion = useSelector((state) => selectMissionSuggestion(state, mission.id, date));
  if (suggestion === null) return null;
  // The key closes the sheet when the next suggestion replaces a decided one.
  return <SuggestionChip key={suggestion.samples[0].ref} suggestion={suggestion} date={date} />;
}

export default memo(HealthChip);
