import { useDraftPhotoSchedule } from "../../hooks/useDraftPhotoSchedule";
import { PhotoSchedulePicker } from "../setup";
import ResultSection from "./ResultSection";

export default function PhotosResult() {
  const { schedule, isAnswerUnclear, changeSchedule } = useDraftPhotoSchedule();
  return (
    <ResultSection title="Your photo days" isAnswerUnclear={isAnswerUnclear}>
      <PhotoSchedulePicker schedule={schedule} onChange={changeSchedule} />
    </ResultSection>
  );
}
