import { useCallback, useState } from "react";
import { useDispatch } from "react-redux";
import { saveNote } from "../store/journey/noteThunks";

/** Selects one of `days` for the day sheet. `sheet` is null while no day is selected. */
export function useDaySelection({ challenge, days, lastTracedDate, notesByDate }) {
  const dispatch = useDispatch();
  const [selectedDate, selectDate] = useState(null);
  const index = days.findIndex(({ date }) => date === selectedDate);

  const selectStep = useCallback(
    (dayIndex) => {
      const attempts = days.filter(
        (day) => day.dayIndex === dayIndex && day.run === days.at(-1).run,
      );
      const day = attempts.findLast(({ date }) => date <= lastTracedDate) ?? attempts.at(-1);
      selectDate((day ?? days.at(-1)).date);
    },
    [days, lastTracedDate],
  );

  if (index === -1) return { selectDate, selectStep, sheet: null };
  const sheet = {
    challenge,
    day: days[index],
    isFuture: selectedDate > lastTracedDate,
    previousDate: days[index - 1]?.date,
    nextDate: days[index + 1]?.date,
    note: notesByDate[selectedDate] ?? "",
    onSaveNote: (text) =>
      dispatch(saveNote({ challengeId: challenge.id, date: selectedDate, text })),
    onSelectDate: selectDate,
    onClose: () => selectDate(null),
  };
  return { selectDate, selectStep, sheet };
}
