import { useDispatch } from "react-redux";
import { ChoiceChips, Typography } from "../../components/ui";
import { refreshHealth } from "../../store/health/healthThunks";
import { setDevSetting, useDevSetting } from "../devSettings";
import { addHealthSample } from "../health/sampleHealth";
import PanelSection from "./PanelSection";

const ACCESS_OPTIONS = [
  { value: "readable", label: "Allowed" },
  { value: "notGranted", label: "Denied" },
  { value: "unavailable", label: "Absent" },
];

const SAMPLES = [
  { label: "45 min workout", type: "workout", value: 45 },
  { label: "Workout on watch and phone", type: "workout", value: 45, origins: ["watch", "phone"] },
  { label: "250 ml of water", type: "water", value: 250 },
  { label: "10 mindful minutes", type: "mindful", value: 10 },
];

export default function HealthSection({ onDone }) {
  const dispatch = useDispatch();
  const access = useDevSetting("healthAccess") ?? "readable";

  async function changeAccess(value) {
    await setDevSetting("healthAccess", value);
    await dispatch(refreshHealth());
  }

  async function addSample(sample) {
    await addHealthSample(sample);
    await dispatch(refreshHealth());
    onDone();
  }

  const actions = SAMPLES.map((sample) => ({
    label: sample.label,
    onPress: () => addSample(sample),
  }));
  return (
    <PanelSection title="Health" actions={actions}>
      <Typography variant="detail" tone="textMuted">
        Samples show on Today once Health is on in Settings.
      </Typography>
      <ChoiceChips
        label="Health access"
        options={ACCESS_OPTIONS}
        value={access}
        onChange={changeAccess}
      />
    </PanelSection>
  );
}
