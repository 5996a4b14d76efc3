import { MissDialog, Recap, TodayLayout, TodayMissions } from "../../../components/today";
import { useTodayController } from "../../../hooks/useTodayController";

export default function TodayScreen() {
  const { challenge, checklist, missDialog, openSetup, tickRefusal, trace, trail } =
    useTodayController();
  return (
    <TodayLayout sceneId={challenge.sceneId} trail={trail} dayIndex={trace.dayIndex}>
      {trace.status !== "active" ? <Recap trace={trace} onWalkAgain={openSetup} /> : null}
      {tickRefusal !== "finished" ? (
        <TodayMissions checklist={checklist} tickRefusal={tickRefusal} />
      ) : null}
      {missDialog ? <MissDialog {...missDialog} challenge={challenge} trace={trace} /> : null}
    </TodayLayout>
  );
}
