import { createLazyComponent } from "../ui";

export { default as FeedbackRow } from "./FeedbackRow";

// The form is imported on demand, which keeps react-hook-form out of start-up.
export const FeedbackForm = createLazyComponent(() => import("./FeedbackForm"));
