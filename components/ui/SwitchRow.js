import { Switch } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { lightColors } from "../../src/design";
import ListRow from "./ListRow";

export default function SwitchRow({ icon, label, description, isOn, onChange, disabled = false }) {
  const colors = useColors();
  const control = (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ false: colors.outline, true: colors.sage }}
      thumbColor={lightColors.card}
      activeThumbColor={lightColors.card}
    />
  );
  return <ListRow icon={icon} label={label} description={description} accessory={control} />;
}
