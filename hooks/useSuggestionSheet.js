import { useState } from "react";
import { useStore } from "react-redux";
import { TICK_REFUSAL_MESSAGES } from "../constants/messages";
import { useServices } from "../context/ServicesContext";
import { listMissionAmounts, sumAmounts } from "../rules/challenge/amounts";
import { confirmSuggestion, declineSuggestion } from "../store/health/healthThunks";
import { selectMatchingMissions } from "../store/health/selectors";
import { selectAmounts } from "../store/journey/selectors";
import { toastShown } from "../store/toast/toastSlice";
import { useAsyncAction } from "./useAsyncAction";

function listOptions(state, date, suggestion) {
  return selectMatchingMissions(state, date, suggestion).map((mission) => ({
    mission,
    loggedTotal: sumAmounts(listMissionAmounts(selectAmounts(state), mission, date)),
  }));
}

export function useSuggestionSheet({ suggestion, date, onClose }) {
  const store = useStore();
  const { haptics, health } = useServices();
  // Read once, so that the optimistic amount does not change the text while it is being saved.
  const [options] = useState(() => listOptions(store.getState(), date, suggestion));
  const [chosenId, setChosenId] = useState(options[0].mission.id);
  const [runDecision, isSaving] = useAsyncAction((saveDecision) => saveDecision());

  async function saveConfirmation() {
    haptics.playTick();
    const { mission } = options.find((option) => option.mission.id === chosenId);
    const result = await store.dispatch(confirmSuggestion({ suggestion, mission, date }));
    if (result.status === "saved") onClose();
    if (result.status === "refused") {
      store.dispatch(toastShown(TICK_REFUSAL_MESSAGES[result.reason]));
    }
  }

  async function saveDecline() {
    if (await store.dispatch(declineSuggestion({ suggestion, date }))) onClose();
  }

  return {
    storeName: health.name,
    options,
    chosenId,
    chooseMission: setChosenId,
    isSaving,
    confirmSuggestion: () => runDecision(saveConfirmation),
    declineSuggestion: () => runDecision(saveDecline),
  };
}
