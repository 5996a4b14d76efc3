import Camera from "lucide-react-native/icons/camera";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { DAILY_PHOTO_SCHEDULE, EMPTY_PHOTO_SCHEDULE } from "../../rules/challenge/photoSchedule";
import { listDayIndexes } from "../../rules/guide/dayIndexes";
import { CHALLENGE_LENGTH_DAYS } from "../../rules/limits";
import { layout, spacing } from "../../src/design";
import { Button, Card, ChoiceChips, Typography } from "../ui";
import { describePhotoSchedule, getRepeatInterval, WEEKDAYS } from "./photoScheduleCopy";

const SCHEDULE_OPTIONS = [
  { label: "None", schedule: EMPTY_PHOTO_SCHEDULE },
  { label: "Daily", schedule: DAILY_PHOTO_SCHEDULE },
  { label: "Weekly", schedule: { weekdays: [], dayIndexes: listDayIndexes({ interval: 7 }) } },
  { label: "First and last", schedule: { weekdays: [], dayIndexes: [1, CHALLENGE_LENGTH_DAYS] } },
].map((option) => ({ ...option, value: describePhotoSchedule(option.schedule) }));

/** `schedule` is { weekdays, dayIndexes }. `onChange` receives the whole new schedule. */
export default function PhotoSchedulePicker({ schedule, onChange }) {
  const colors = useColors();
  const description = describePhotoSchedule(schedule);

  function selectOption(value) {
    onChange(SCHEDULE_OPTIONS.find((option) => option.value === value).schedule);
  }

  // Weekdays replace a repeating series, and add to individually named days.
  function toggleWeekday(weekday) {
    const weekdays = schedule.weekdays.includes(weekday)
      ? schedule.weekdays.filter((other) => other !== weekday)
      : [...schedule.weekdays, weekday].sort();
    const isSeries = getRepeatInterval(schedule.dayIndexes) !== null;
    onChange({ weekdays, dayIndexes: isSeries ? [] : schedule.dayIndexes });
  }

  return (
    <Card>
      <View style={styles.summary}>
        <Camera color={colors.sage} size={layout.iconSize} />
        <Typography variant="bodyStrong" aria-live="polite" style={styles.description}>
          {description}
        </Typography>
      </View>
      <ChoiceChips
        label="Photo days"
        options={SCHEDULE_OPTIONS}
        value={description}
        onChange={selectOption}
        isStretched
      />
      <Typography variant="label" tone="textMuted">
        Or choose days of the week
      </Typography>
      <View role="group" aria-label="Days of the week" style={styles.weekdays}>
        {WEEKDAYS.map(({ weekday, name }) => (
          <Button
            key={weekday}
            role="checkbox"
            aria-checked={schedule.weekdays.includes(weekday)}
            label={name.slice(0, 2)}
            accessibilityLabel={name}
            variant={schedule.weekdays.includes(weekday) ? "primary" : "secondary"}
            isCompact
            onPress={() => toggleWeekday(weekday)}
            style={styles.weekday}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", flexDirection: "row", gap: spacing.md },
  description: { flex: 1 },
  weekdays: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs / 2 },
  weekday: { minWidth: layout.touchTarget, paddingHorizontal: spacing.sm },
});
