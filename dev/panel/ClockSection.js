import { addDays } from "date-fns/addDays";
import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { TextField } from "../../components/ui";
import { movableClock, setClock } from "../movableClock";
import PanelSection from "./PanelSection";

export default function ClockSection({ onDone }) {
  const [text, setText] = useState(() => lightFormat(movableClock.now(), "yyyy-MM-dd HH:mm"));
  const enteredInstant = parseISO(text.trim());

  async function moveClock(instant) {
    if (!isValid(instant)) return;
    onDone();
    await setClock(instant);
  }

  const actions = [
    { label: "Next day", onPress: () => moveClock(addDays(movableClock.now(), 1)) },
    { label: "Jump", onPress: () => moveClock(enteredInstant) },
    { label: "Real time", onPress: () => moveClock(new Date()) },
  ];
  return (
    <PanelSection title="Clock" actions={actions}>
      <TextField
        label="Date and time"
        value={text}
        error={isValid(enteredInstant) ? null : "Use the form 2027-01-12 23:59."}
        onChangeText={setText}
      />
    </PanelSection>
  );
}
