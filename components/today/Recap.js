import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import { useRecap } from "../../hooks/useRecap";
import { formatDateRange } from "../../utils/format";
import { Figures } from "../progress";
import { Button, Typography } from "../ui";

export default function Recap() {
  const { challenge, isCompleted, lastDate, statistics, walkAgain } = useRecap();
  return (
    <>
      <Typography variant="title" level={2} align="center">
        {isCompleted ? "You walked all the way" : "This walk is at rest"}
      </Typography>
      <Typography tone="textMuted" align="center">
        {challenge.title}
        {"\n"}
        {formatDateRange(challenge.startDate, lastDate)}
      </Typography>
      <Figures statistics={statistics} />
      <Button label="Walk again" onPress={walkAgain} />
      {isCompleted ? (
        <Button
          label="Your finish postcard"
          icon={Mail}
          variant="secondary"
          onPress={() => router.navigate("/postcards?template=finish")}
        />
      ) : null}
      <Button
        label="Choose new missions"
        variant="plain"
        onPress={() => router.navigate("/setup/guide")}
      />
    </>
  );
}
