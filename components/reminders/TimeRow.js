import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { getCalendars } from "expo-localization";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { Platform } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { ListRow } from "../ui";

/** `time` is "HH:mm". iOS shows a wheel beneath the row; Android shows a dialog. */
export default function TimeRow({ label, time, onChange }) {
  const colors = useColors();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const value = parseISO(`2027-01-01T${time}`);
  const is24Hour = getCalendars()[0].uses24hourClock ?? true;

  function handleValueChange(event, date) {
    if (Platform.OS === "android") setIsPickerOpen(false);
    onChange(lightFormat(date, "HH:mm"));
  }

  return (
    <>
      <ListRow
        icon={Clock}
        label={label}
        value={lightFormat(value, is24Hour ? "HH:mm" : "h:mm a")}
        aria-expanded={isPickerOpen}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen ? (
        <DateTimePicker
          mode="time"
          display={Platform.OS === "ios" ? "spinner" : "default"}
          value={value}
          is24Hour={is24Hour}
          accentColor={colors.sage}
          themeVariant={colors.scheme}
          onValueChange={handleValueChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      ) : null}
    </>
  );
}
