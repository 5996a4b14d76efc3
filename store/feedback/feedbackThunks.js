import { toastShown } from "../toast/toastSlice";
import { feedbackDelivered, feedbackQueued } from "./feedbackSlice";

export const FEEDBACK_MESSAGES = {
  sending: "Sending your feedback…",
  sent: "Your feedback was sent. Thank you.",
  queued: "Your feedback is saved, and will be sent as soon as it can be.",
};

/** Sends a queued `message`. Resolves to false if it remains in the queue. */
export function deliverFeedback(message) {
  return async (dispatch, getState, { backend, logError }) => {
    try {
      await backend.sendFeedback(message);
    } catch (error) {
      if (error.code !== "unreachable") logError(error);
      return false;
    }
    dispatch(feedbackDelivered(message.id));
    dispatch(toastShown(FEEDBACK_MESSAGES.sent));
    return true;
  };
}

/** Queues a message and makes the first attempt to send it. The follower makes the later ones. */
export function submitFeedback({ text, diagnostics }) {
  return async (dispatch, getState, { createId }) => {
    const message = { id: createId(), text, diagnostics };
    dispatch(feedbackQueued(message));
    dispatch(toastShown(FEEDBACK_MESSAGES.sending));
    const isDelivered = await dispatch(deliverFeedback(message));
    if (!isDelivered) dispatch(toastShown(FEEDBACK_MESSAGES.queued));
  };
}
