import { BackupConflictNotice } from "../../../components/backup";
import { PhotoSlot } from "../../../components/media";
import { PostcardOffer } from "../../../components/postcards";
import {
  MissDialog,
  Recap,
  TodayExtras,
  TodayLayout,
  TodayMissions,
  WaitingNotice,
} from "../../../components/today";
import { useTodayController } from "../../../hooks/useTodayController";

export default function TodayScreen() {
  const {
    date,
    day,
    hasChecklist,
    invitation,
    isActive,
    missDialog,
    scene,
    trialDaysLeft,
    waitingReason,
  } = useTodayController();
  return (
    <TodayLayout {...scene}>
      <BackupConflictNotice />
      {isActive ? null : <Recap />}
      {waitingReason ? <WaitingNotice reason={waitingReason} /> : null}
      {hasChecklist ? <TodayMissions date={date} /> : null}
      {hasChecklist ? <PhotoSlot date={date} dayIndex={day.dayIndex} /> : null}
      {isActive ? <PostcardOffer /> : null}
      {hasChecklist ? (
        <TodayExtras day={day} trialDaysLeft={trialDaysLeft} invitation={invitation} />
      ) : null}
      {missDialog ? <MissDialog {...missDialog} /> : null}
    </TodayLayout>
  );
}
