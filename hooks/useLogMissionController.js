import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { TICK_REFUSAL_MESSAGES } from "../constants/messages";
import { useServices } from "../context/ServicesContext";
import { countCharacters, MAX_MISSION_LENGTH } from "../rules/limits";
import { matchMissionName } from "../rules/widgets/spokenNames";
import { selectActiveDate, selectTickRefusal } from "../store/journey/selectors";
import { reportRefusal, setTicks } from "../store/journey/tickThunks";
import { navigateToToday } from "./navigation";
import { useAsyncAction } from "./useAsyncAction";
import { useChecklist } from "./useChecklist";

/** `query` is a mission's id or a spoken name. */
function findMissions(query, missions) {
  if (countCharacters(query) > MAX_MISSION_LENGTH) return [];
  const missionsWithId = missions.filter(({ id }) => id === query);
  return missionsWithId.length > 0 ? missionsWithId : matchMissionName(query, missions);
}

/** Controls /log?mission=. Any app or web page can open it, so it never ticks without a tap. */
export function useLogMissionController() {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const query = String(useLocalSearchParams().mission ?? "").trim();
  const [rejectedQuery, setRejectedQuery] = useState(null);
  const date = useSelector(selectActiveDate);
  const refusal = useSelector((state) => selectTickRefusal(state, date));
  const { missions, tickedIds } = useChecklist(date);
  const hasQuery = query !== "" && query !== rejectedQuery;
  const matches = hasQuery ? findMissions(query, missions) : [];

  const [tickMission, isSaving] = useAsyncAction(async (missionId) => {
    haptics.playTick();
    const change = { missionIds: [missionId], date, isTicked: true, source: "shortcut" };
    const { status } = await dispatch(reportRefusal(setTicks(change)));
    if (status === "saved") navigateToToday();
  });

  return {
    refusalMessage: TICK_REFUSAL_MESSAGES[refusal] ?? null,
    match: matches.length === 1 ? matches[0] : null,
    isUnrecognized: hasQuery && matches.length === 0,
    missions: matches.length > 0 ? matches : missions,
    hasOtherMissions: matches.length > 0 && matches.length < missions.length,
    tickedIds,
    isDayDone: missions.every(({ id }) => tickedIds.includes(id)),
    isSaving,
    tickMission,
    showAllMissions: () => setRejectedQuery(query),
    closeScreen: navigateToToday,
  };
}
