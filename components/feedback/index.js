import { createLazyComponent } from "../ui";

// The form is imported on demand, which keeps react-hook-form out of start-up.
export const FeedbackForm = createLazyComponent(() => import("./FeedbackForm"));
