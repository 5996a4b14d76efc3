import { ChoiceChips, TextField, Typography } from "../../components/ui";
import { setDevSetting, useDevSetting } from "../devSettings";
import PanelSection from "./PanelSection";

const ACCESS_OPTIONS = [
  { value: "granted", label: "Scripted" },
  { value: "denied", label: "Refused" },
  { value: "modelMissing", label: "No language pack" },
  { value: "unavailable", label: "Unavailable" },
  { value: "device", label: "Real microphone" },
];

export default function VoiceSection() {
  const access = useDevSetting("voiceAccess") ?? "granted";
  const script = useDevSetting("voiceScript") ?? "";
  return (
    <PanelSection title="Voice">
      <ChoiceChips
        label="Speech recognition"
        options={ACCESS_OPTIONS}
        value={access}
        onChange={(value) => setDevSetting("voiceAccess", value)}
      />
      <TextField
        label="What the microphone hears"
        value={script}
        onChangeText={(text) => setDevSetting("voiceScript", text)}
      />
      <Typography variant="detail" tone="textMuted">
        A | marks a pause. Leave it empty for a sample answer to each question.
      </Typography>
    </PanelSection>
  );
}
