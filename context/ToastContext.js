import { createContext } from "react";

/** The current toast text, or null. Sheets are separate native windows, so each renders it too. */
export const ToastContext = createContext(null);
