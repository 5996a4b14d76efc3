import { router } from "expo-router";
import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { markShownToday } from "../store/journey/dateMarkThunks";
import { navigateBack } from "./navigation";
import { useRecap } from "./useRecap";

export function useFinishController() {
  const dispatch = useDispatch();
  const recap = useRecap();

  useEffect(() => {
    if (recap.isCompleted) dispatch(markShownToday("finishShown"));
  }, [dispatch, recap.isCompleted]);

  return {
    ...recap,
    openPostcard: () => router.dismissTo("/postcards?template=finish"),
    closeScreen: () => navigateBack("/"),
  };
}
