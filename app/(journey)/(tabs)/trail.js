import { DaySheet, TrailLayout } from "../../../components/trail";
import { useTrailController } from "../../../hooks/useTrailController";

export default function TrailScreen() {
  const { challenge, checklist, closeDay, selectDay, selectedStep, trace, trail } =
    useTrailController();
  return (
    <TrailLayout challenge={challenge} trace={trace} trail={trail} onStepPress={selectDay}>
      {selectedStep ? (
        <DaySheet step={selectedStep} checklist={checklist} onClose={closeDay} />
      ) : null}
    </TrailLayout>
  );
}
