import { useState } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { listMissionAmounts, sumAmounts } from "../rules/challenge/amounts";
import { decideSuggestion } from "../store/health/healthThunks";
import { selectMatchingMissions } from "../store/health/selectors";
import { selectAmounts } from "../store/journey/selectors";

/** Either decision removes the suggestion's chip, which unmounts the sheet. */
export function useSuggestionSheet({ suggestion, date }) {
  const dispatch = useDispatch();
  const { haptics, health } = useServices();
  const amounts = useSelector(selectAmounts);
  const missions = useSelector(
    (state) => selectMatchingMissions(state, date, suggestion),
    shallowEqual,
  );
  const [chosenId, setChosenId] = useState(null);
  const chosenMission = missions.find(({ id }) => id === chosenId) ?? missions[0];

  function confirmSuggestion() {
    haptics.playTick();
    dispatch(decideSuggestion({ suggestion, mission: chosenMission, date }));
  }

  return {
    storeName: health.name,
    options: missions.map((mission) => ({
      mission,
      loggedTotal: sumAmounts(listMissionAmounts(amounts, mission, date)),
    })),
    chosenMission,
    chooseMission: setChosenId,
    confirmSuggestion,
    declineSuggestion: () => dispatch(decideSuggestion({ suggestion, mission: null, date })),
  };
}
