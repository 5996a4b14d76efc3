import Clock from "lucide-react-native/icons/clock";
import { useColors } from "../../context/AppearanceContext";
import { radii, spacing, textStyles } from "../../src/design";
import { ListRow } from "../ui";

export default function TimeRow({ label, time, onChange }) {
  const colors = useColors();
  const { fontFamily, fontSize } = textStyles.bodyStrong;
  const input = (
    <input
      type="time"
      aria-label={label}
      defaultValue={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        backgroundColor: colors.control,
        border: 0,
        borderRadius: radii.md,
        color: colors.text,
        colorScheme: colors.scheme,
        fontFamily,
        fontSize,
        padding: spacing.md,
      }}
    />
  );
  return <ListRow icon={Clock} label={label} accessory={input} />;
}
