import { nanoid } from "@reduxjs/toolkit";
import { GUIDE_QUESTIONS } from "../../constants/guideQuestions";
import { inferPhotoSchedule } from "../../rules/guide/inferPhotoSchedule";
import { inferPolicy } from "../../rules/guide/inferPolicy";
import { syncMissions } from "../../rules/guide/syncMissions";
import { replaceDictatedText } from "../../rules/guide/transcript";
import { countCharacters, MAX_ANSWER_LENGTH } from "../../rules/limits";
import { selectToday } from "../journey/selectors";
import { answerChanged, draftChanged, selectAnswer, selectDraft } from "./draftSlice";

/** Brings the mission list up to date with the first answer. */
export function syncDraftMissions() {
  return (dispatch, getState) => {
    const { editedText } = selectAnswer(getState(), GUIDE_QUESTIONS.missions.questionNo);
    dispatch(draftChanged(syncMissions(selectDraft(getState()), editedText, nanoid)));
  };
}

/** Returns the draft fields that an answer to question 2 or 3 states, with null for the rest. */
function inferFields(questionNo, text, today) {
  if (questionNo === GUIDE_QUESTIONS.photos.questionNo) {
    return { photoSchedule: inferPhotoSchedule(text, today) };
  }
  const { policy, allowance } = inferPolicy(text);
  return { policy, graceAllowance: allowance };
}

/**
 * Sets each field whose inferred value differs between `previousText` and `nextText`. A field that
 * the answer no longer states gets its earlier value back: typing "not sure" passes through "no".
 */
function applyInferredFields(questionNo, previousText, nextText) {
  return (dispatch, getState) => {
    const draft = selectDraft(getState());
    const today = selectToday(getState());
    const previousFields = inferFields(questionNo, previousText, today);
    const changes = { fallbacks: { ...draft.fallbacks } };

    for (const [name, value] of Object.entries(inferFields(questionNo, nextText, today))) {
      if (JSON.stringify(value) === JSON.stringify(previousFields[name])) continue;
      if (previousFields[name] === null) changes.fallbacks[name] = draft[name];
      changes[name] = value ?? changes.fallbacks[name];
    }
    dispatch(draftChanged(changes));
  };
}

/** Saves an answer and what it implies. Returns false, and saves nothing, if it is too long. */
export function changeAnswer(questionNo, changes) {
  return (dispatch, getState) => {
    if (countCharacters(changes.editedText) > MAX_ANSWER_LENGTH) return false;
    const previousAnswer = selectAnswer(getState(), questionNo);
    dispatch(answerChanged({ ...previousAnswer, ...changes, questionNo }));
    dispatch(
      questionNo === GUIDE_QUESTIONS.missions.questionNo
        ? syncDraftMissions()
        : applyInferredFields(questionNo, previousAnswer.editedText, changes.editedText),
    );
    return true;
  };
}

/** Adds speech to an answer. `update` is { previousText, nextText } of the current recording. */
export function dictateAnswer(questionNo, update) {
  return (dispatch, getState) => {
    const { transcript, editedText } = selectAnswer(getState(), questionNo);
    return dispatch(
      changeAnswer(questionNo, {
        transcript: replaceDictatedText(transcript, update),
        editedText: replaceDictatedText(editedText, update),
      }),
    );
  };
}
