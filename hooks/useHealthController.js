import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { healthSwitched } from "../store/health/healthSlice";
import { enableHealth, requestHealthAccess } from "../store/health/healthThunks";
import {
  selectHealthAccess,
  selectIsHealthEnabled,
  selectLinkableMissions,
} from "../store/health/selectors";
import { updateMission } from "../store/journey/challengeThunks";
import { toastShown } from "../store/toast/toastSlice";
import { useAsyncAction } from "./useAsyncAction";

export function useHealthController() {
  const dispatch = useDispatch();
  const { health, logError } = useServices();
  const access = useSelector(selectHealthAccess);
  const [runRequest, isRequesting] = useAsyncAction(dispatch);

  async function openStore() {
    try {
      await health.openStore();
    } catch (error) {
      logError(error);
      dispatch(toastShown(`${health.name} didn’t open. Try it from your home screen.`));
    }
  }

  return {
    health,
    isEnabled: useSelector(selectIsHealthEnabled),
    access: isRequesting ? null : access,
    missions: useSelector(selectLinkableMissions),
    switchHealth: (isOn) => (isOn ? runRequest(enableHealth()) : dispatch(healthSwitched(false))),
    linkMission: (id, healthLinked) => dispatch(updateMission(id, { healthLinked })),
    requestAccess: () => runRequest(requestHealthAccess()),
    openStore,
  };
}
