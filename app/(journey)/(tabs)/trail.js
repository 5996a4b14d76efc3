import { router } from "expo-router";
import { DayChecklist, DaySheet, describeTrail, TrailLayout } from "../../../components/trail";
import { Button } from "../../../components/ui";
import { useTrailController } from "../../../hooks/useTrailController";

export default function TrailScreen() {
  const { map, sheet, summary } = useTrailController();
  const actions = (
    <>
      {summary.status === "active" ? (
        <Button
          label="Rest"
          variant="secondary"
          isCompact
          onPress={() => router.navigate("/rest")}
        />
      ) : null}
      <Button
        label="Progress"
        variant="secondary"
        isCompact
        onPress={() => router.navigate("/progress")}
      />
    </>
  );
  return (
    <TrailLayout
      map={{ title: "Your trail", ...map }}
      {...describeTrail(summary)}
      actions={actions}
    >
      {sheet ? (
        <DaySheet {...sheet}>
          <DayChecklist date={sheet.day.date} />
        </DaySheet>
      ) : null}
    </TrailLayout>
  );
}
