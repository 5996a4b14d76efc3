import { Redirect } from "expo-router";
import { EditableMissionList } from "../../components/missions";
import { PhotoSchedulePicker } from "../../components/setup";
import { Screen, Typography } from "../../components/ui";
import { navigateBack } from "../../hooks/navigation";
import { useChallengeController } from "../../hooks/useChallengeController";

export default function MissionsScreen() {
  const { challenge, changeChallenge, isActive, isTodayDone, missionList } =
    useChallengeController();
  if (!isActive) return <Redirect href="/settings" />;
  return (
    <Screen
      title="Missions"
      subtitle="Change them as your life changes."
      onBack={() => navigateBack("/settings")}
    >
      <EditableMissionList
        {...missionList}
        footer={`Missions you add or remove count from ${isTodayDone ? "tomorrow" : "today"}. Past days stay as they are.`}
      />
      <Typography variant="heading" level={2}>
        Photo days
      </Typography>
      <PhotoSchedulePicker
        schedule={challenge.photoSchedule}
        onChange={(photoSchedule) => changeChallenge({ photoSchedule })}
      />
    </Screen>
  );
}
