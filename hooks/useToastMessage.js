import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { selectToast, toastDismissed } from "../store/toast/toastSlice";

const TOAST_DURATION_MS = 5000;

export function useToastMessage() {
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);

  useEffect(() => {
    if (toast.message === null) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => dispatch(toastDismissed()), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, toast]);

  return toast.message;
}
