import { listWidgetViews } from "../rules/widgets/views";
import { selectTickRefusal } from "../store/journey/selectors";

/** `today` is a parameter because a headless task does not advance the store's date. */
export function selectWidgetViews(state, today, dayCount) {
  return listWidgetViews({
    journey: state.journey,
    today,
    dayCount,
    isLocked: (date) => selectTickRefusal(state, date, date) === "locked",
  });
}
