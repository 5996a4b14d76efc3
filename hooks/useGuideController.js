import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { GUIDE_QUESTIONS } from "../constants/guideQuestions";
import { useServices } from "../context/ServicesContext";
import { changeAnswer, dictateAnswer } from "../store/draft/answerThunks";
import { selectAnswer, selectDraft, selectHasPresetMissions } from "../store/draft/draftSlice";
import { toastShown } from "../store/toast/toastSlice";
import { navigateBack } from "./navigation";
import { useDictation } from "./useDictation";
import { useSpokenPrompt } from "./useSpokenPrompt";

const QUESTIONS = Object.values(GUIDE_QUESTIONS);

/** Returns what must be put right before leaving the first question, or null. */
function getBlockingMessage({ missions, rejections }) {
  if (rejections.some(({ errorCode }) => errorCode !== "duplicate")) {
    return "Part of your answer isn’t on the list yet. Shorten it or take it out first.";
  }
  return missions.length === 0 ? "Say or type a mission, or choose Classic five." : null;
}

export function useGuideController() {
  const dispatch = useDispatch();
  const { openSystemSettings } = useServices();
  const parameters = useLocalSearchParams();
  const question = QUESTIONS[Number(parameters.question) - 1] ?? GUIDE_QUESTIONS.missions;
  const { questionNo } = question;

  const draft = useSelector(selectDraft);
  const answer = useSelector((state) => selectAnswer(state, questionNo));
  const hasPresetMissions = useSelector(selectHasPresetMissions);
  const [isAnswerTooLong, setIsAnswerTooLong] = useState(false);

  const speech = useSpokenPrompt(question.prompt);
  const dictation = useDictation({
    vocabulary: question.vocabulary,
    onUpdate: (update) => setIsAnswerTooLong(!dispatch(dictateAnswer(questionNo, update))),
  });

  function goNext() {
    dictation.stopListening();
    const isFirstQuestion = question === GUIDE_QUESTIONS.missions;
    const blockingMessage = isFirstQuestion ? getBlockingMessage(draft) : null;
    if (blockingMessage !== null) {
      dispatch(toastShown(blockingMessage));
      return;
    }
    speech.stopSpeaking();
    // A preset brings its own photo days, and the Policy screen asks the third question again.
    const isFinished = questionNo === QUESTIONS.length || (isFirstQuestion && hasPresetMissions);
    router.navigate(isFinished ? "/setup/policy" : `/setup/guide?question=${questionNo + 1}`);
  }

  return {
    question,
    questionCount: QUESTIONS.length,
    answerText: answer.editedText,
    isAnswerTooLong,
    speech,
    dictation,
    openSystemSettings,
    changeAnswerText: (editedText) =>
      setIsAnswerTooLong(!dispatch(changeAnswer(questionNo, { editedText }))),
    goBack: () => navigateBack(questionNo === 1 ? "/" : `/setup/guide?question=${questionNo - 1}`),
    goNext,
  };
}
