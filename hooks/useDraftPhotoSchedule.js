import { useDispatch, useSelector } from "react-redux";
import { GUIDE_QUESTIONS } from "../constants/guideQuestions";
import { inferPhotoSchedule } from "../rules/guide/inferPhotoSchedule";
import { draftChanged, selectAnswer, selectDraft } from "../store/draft/draftSlice";
import { selectToday } from "../store/journey/selectors";

export function useDraftPhotoSchedule() {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const { editedText } = useSelector((state) =>
    selectAnswer(state, GUIDE_QUESTIONS.photos.questionNo),
  );
  return {
    schedule: useSelector(selectDraft).photoSchedule,
    isAnswerUnclear: editedText.trim() !== "" && inferPhotoSchedule(editedText, today) === null,
    changeSchedule: (photoSchedule) => dispatch(draftChanged({ photoSchedule })),
  };
}
