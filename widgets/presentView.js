import { addDays } from "../rules/dates";
import { CHALLENGE_LENGTH_DAYS } from "../rules/limits";
import { formatDate } from "../utils/format";

// Both values must equal their counterparts in app.json.
export const WIDGET_NAME = "Missions";
export const APP_URL = "cairnlight://";

const MESSAGES = {
  noChallenge: { title: "Your trail awaits", message: "Tap to begin your 75 days." },
  finished: { title: "You made it", message: "All 75 days. Tap for your postcard." },
  ended: { title: "Every step is kept", message: "Begin another whenever you like." },
  unconfirmed: { title: "How’s the trail?", message: "Tap to see how far you’ve come." },
  locked: { title: "Your trail is waiting", message: "Every step is kept. Tap to walk on." },
};

const YESTERDAY_NOTES = {
  unknown: "See yesterday ›",
  forgiven: "Yesterday is forgiven",
  frozen: "Yesterday is frozen",
  missed: "A fresh Day 1",
};

function getNote({ yesterdayState, isRest }) {
  return YESTERDAY_NOTES[yesterdayState] ?? (isRest ? "A day of rest" : "");
}

/**
 * Adds the text and link that both platforms draw for a view of rules/widgets/views.js. `message`
 * is empty exactly if the missions can be ticked. No value is null: UserDefaults cannot store it.
 */
export function presentView(view) {
  const { date, status } = view;
  if (status !== "active") return { date, url: APP_URL, ...MESSAGES[status], missions: [] };

  return {
    date,
    dateLabel: formatDate(date, "EEE d MMM"),
    url: view.yesterdayState === "unknown" ? `${APP_URL}trail?date=${addDays(date, -1)}` : APP_URL,
    title: `Day ${view.dayIndex}`,
    titleSuffix: `of ${CHALLENGE_LENGTH_DAYS}`,
    progress: view.dayIndex / CHALLENGE_LENGTH_DAYS,
    note: getNote(view),
    message: "",
    missions: view.missions,
  };
}
