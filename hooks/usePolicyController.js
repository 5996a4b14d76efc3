import { router } from "expo-router";
import { useDispatch, useSelector } from "react-redux";
import { draftChanged, selectDraft } from "../store/draft/draftSlice";
import { navigateBack } from "./navigation";

export function usePolicyController() {
  const dispatch = useDispatch();
  const { policy, graceAllowance } = useSelector(selectDraft);
  return {
    policy,
    graceAllowance,
    selectPolicy: (value) => dispatch(draftChanged({ policy: value })),
    selectAllowance: (value) => dispatch(draftChanged({ graceAllowance: value })),
    goBack: () => navigateBack("/setup/guide"),
    goNext: () => router.navigate("/setup/scene"),
  };
}
