import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { listMissionAmounts, sumAmounts } from "../rules/challenge/amounts";
import { logAmount, undoAmount } from "../store/journey/amountThunks";
import { selectAmounts, selectTickedMissionIds } from "../store/journey/selectors";
import { reportRefusal, setTicks } from "../store/journey/tickThunks";

export function useAmountSheet(mission, date) {
  const dispatch = useDispatch();
  const amounts = useSelector(
    (state) => listMissionAmounts(selectAmounts(state), mission, date),
    shallowEqual,
  );
  const lastAmount = amounts.at(-1);
  return {
    total: sumAmounts(amounts),
    lastAmount,
    isTicked: useSelector((state) => selectTickedMissionIds(state, date).includes(mission.id)),
    addAmount: (value) =>
      dispatch(reportRefusal(logAmount({ missionId: mission.id, date, value }))),
    undoLastAmount: () => dispatch(reportRefusal(undoAmount(lastAmount))),
    tickMission: () =>
      dispatch(reportRefusal(setTicks({ missionIds: [mission.id], date, isTicked: true }))),
  };
}
