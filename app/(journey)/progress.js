import { DayChart, Figures, HistoryLists, MissionRates } from "../../components/progress";
import { Button, Screen } from "../../components/ui";
import { navigateBack } from "../../hooks/navigation";
import { useProgressController } from "../../hooks/useProgressController";
import { formatDate } from "../../utils/format";

const goBack = () => navigateBack("/trail");

export default function ProgressScreen() {
  const progress = useProgressController();
  if (!progress) return <Screen onBack={goBack} />;

  const { challenge, history, statistics, steps, walkAgain } = progress;
  return (
    <Screen
      title={challenge.title}
      subtitle={`Began ${formatDate(challenge.startDate, "d MMMM yyyy")}. Every step is kept.`}
      footer={
        walkAgain ? <Button label="Walk again with these missions" onPress={walkAgain} /> : null
      }
      onBack={goBack}
    >
      <Figures statistics={statistics} />
      <DayChart steps={steps} />
      <MissionRates rates={statistics.missionRates} />
      <HistoryLists {...history} />
    </Screen>
  );
}
