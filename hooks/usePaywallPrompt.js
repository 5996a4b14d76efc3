import { router } from "expo-router";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { paywallShown } from "../store/access/accessSlice";
import { selectPaywallShownOn } from "../store/access/selectors";

/** Opens the paywall at most once on `date`, as soon as `isDue` is true. */
export function usePaywallPrompt(date, isDue) {
  const dispatch = useDispatch();
  const shownOn = useSelector(selectPaywallShownOn);
  useEffect(() => {
    if (!isDue || shownOn === date) return;
    dispatch(paywallShown(date));
    router.navigate("/paywall");
  }, [date, dispatch, isDue, shownOn]);
}
