import Papa from "papaparse";
import { DAY_STATE_LABELS } from "../../constants/dayStates";
import { listMissionAmounts, sumAmounts } from "../../rules/challenge/amounts";
import { listActiveMissions } from "../../rules/challenge/missions";
import { groupTicksByDate, traceSnapshotChallenge } from "../snapshot/traceSnapshot";

// Papa Parse's default pattern misses text that has a line break or leading white space.
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
const STATE_LABELS = { ...DAY_STATE_LABELS, pending: "Open" };

// Without the byte order mark, Excel does not read the file as UTF-8.
export const CSV_HEADER = "\uFEFFChallenge,Date,Run,Day,State,Mission,Ticked,Amount,Unit,Note\r\n";

/** Formats one row per mission per day. A day's note is on its first row. */
export function formatChallengeCsv(challenge, today) {
  const ticksByDate = groupTicksByDate(challenge.ticks);
  const notesByDate = new Map(challenge.notes.map(({ date, text }) => [date, text]));
  const { days } = traceSnapshotChallenge(challenge, today);

  const rows = days.flatMap(({ date, dayIndex, run, state }) =>
    listActiveMissions(challenge.missions, date).map((mission, index) => {
      const amount = sumAmounts(listMissionAmounts(challenge.amounts, mission, date));
      return [
        challenge.title,
        date,
        run + 1,
        dayIndex,
        STATE_LABELS[state],
        mission.spokenText,
        ticksByDate[date]?.includes(mission.id) ? "Yes" : "No",
        amount > 0 ? Number(amount.toFixed(3)) : null,
        amount > 0 ? mission.unit : null,
        index === 0 ? notesByDate.get(date) : null,
      ];
    }),
  );
  return rows.length > 0 ? `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n` : "";
}
