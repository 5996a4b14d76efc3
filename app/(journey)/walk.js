import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { Checklist } from "../../components/missions";
import { DaySheet, TrailLayout } from "../../components/trail";
import { Button, Screen } from "../../components/ui";
import { navigateBack } from "../../hooks/navigation";
import { useWalkController } from "../../hooks/useWalkController";
import { formatDateRange } from "../../utils/format";

const goBack = () => navigateBack("/progress");

export default function WalkScreen() {
  const walk = useWalkController();
  if (!walk) return <Screen onBack={goBack} />;
  return (
    <TrailLayout
      map={walk.map}
      headline={walk.challengeTitle}
      detail={formatDateRange(walk.firstDate, walk.lastDate)}
      actions={
        <Button label="Back" icon={ChevronLeft} variant="secondary" isCompact onPress={goBack} />
      }
      hasBottomInset
    >
      {walk.sheet ? (
        <DaySheet {...walk.sheet}>
          <Checklist {...walk.checklist} isReadOnly />
        </DaySheet>
      ) : null}
    </TrailLayout>
  );
}
