import { useState } from "react";
import { getDisplayUnit, parseAmount } from "../rules/challenge/amounts";
import { validateMissionText } from "../rules/challenge/missions";
import { MISSION_ERROR_MESSAGES } from "../rules/challenge/validationMessages";
import { roundTarget } from "../rules/guide/inferTarget";
import { rewordMission } from "../rules/guide/reviseMissions";

const STANDARD_UNITS = ["min", "ml", "pages", "steps", "km", "times"];
const DEFAULT_UNITS = { workout: "min", water: "ml", mindful: "min", reading: "pages" };
const TARGET_ERROR_MESSAGE = "Use a number above zero, such as 20 or 2.5, or leave it empty.";

function formatTarget(mission) {
  if (mission.target === null) return "";
  const { factor, decimals } = getDisplayUnit(mission);
  return String(Number((mission.target / factor).toFixed(decimals)));
}

/** Converts `text` from display units. Returns { target, unit }, or null if it is not valid. */
function parseTarget({ text, unit }, spokenText) {
  if (text.trim() === "") return { target: null, unit: null };
  const value = parseAmount(text) ?? 0;
  const target = roundTarget(value * getDisplayUnit({ spokenText, unit }).factor, unit);
  return target > 0 ? { target, unit } : null;
}

/** The mission editor's fields. Kind and target follow `spokenText` until the user sets them. */
export function useMissionForm({ mission, spokenText, otherTexts, onSave }) {
  const [selectedKind, setSelectedKind] = useState(null);
  const [editedTarget, setEditedTarget] = useState(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const inferred = rewordMission(mission, spokenText.trim());
  const kind = selectedKind ?? inferred.kind;
  const targetInput = editedTarget ?? {
    text: formatTarget(inferred),
    unit: inferred.unit ?? DEFAULT_UNITS[kind] ?? "times",
  };
  const amount = editedTarget === null ? inferred : parseTarget(editedTarget, spokenText);
  const textErrorCode = validateMissionText(inferred.spokenText, otherTexts);
  const units = new Set([...STANDARD_UNITS, inferred.unit ?? targetInput.unit, targetInput.unit]);

  function submitForm() {
    setHasSubmitted(true);
    if (textErrorCode !== null || amount === null) return;
    onSave({ spokenText: inferred.spokenText, kind, target: amount.target, unit: amount.unit });
  }

  return {
    kind,
    targetInput,
    unitOptions: [...units].map((unit) => ({
      value: unit,
      label: getDisplayUnit({ spokenText, unit }).plural,
    })),
    isDirty: spokenText !== mission.spokenText || kind !== mission.kind || editedTarget !== null,
    textError: hasSubmitted ? MISSION_ERROR_MESSAGES[textErrorCode] : null,
    targetError: hasSubmitted && amount === null ? TARGET_ERROR_MESSAGE : null,
    selectKind: setSelectedKind,
    changeTarget: (changes) => setEditedTarget({ ...targetInput, ...changes }),
    submitForm,
  };
}
