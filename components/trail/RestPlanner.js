import { formatDate } from "../../utils/format";
import { PolicyVignette } from "../scene";
import { ChoiceGroup, Notice } from "../ui";

const START_OPTIONS = [
  { value: true, label: "Today" },
  { value: false, label: "Tomorrow" },
];
const LENGTH_OPTIONS = [1, 2, 3, 5, 7, 14].map((value) => ({ value, label: String(value) }));

const formatDay = (date) => formatDate(date, "EEEE d MMMM");

function describeDates(dates) {
  if (dates.length === 1) return formatDay(dates[0]);
  return `${formatDay(dates[0])} to ${formatDay(dates.at(-1))}`;
}

export default function RestPlanner({
  isPlanned,
  canStartToday,
  startsToday,
  dayCount,
  restDates,
  finishDate,
  onChangeStart,
  onChangeDayCount,
}) {
  return (
    <>
      <PolicyVignette policy="waiting" height={140} isRounded />
      {!isPlanned && canStartToday ? (
        <ChoiceGroup
          title="Starting"
          options={START_OPTIONS}
          value={startsToday}
          onChange={onChangeStart}
        />
      ) : null}
      {isPlanned ? null : (
        <ChoiceGroup
          title={canStartToday ? "How many days?" : "How many days, from tomorrow?"}
          options={LENGTH_OPTIONS}
          value={dayCount}
          onChange={onChangeDayCount}
        />
      )}
      <Notice
        tone="sage"
        title={describeDates(restDates)}
        message={`Your finish moves to ${formatDate(finishDate)}.`}
      />
    </>
  );
}
