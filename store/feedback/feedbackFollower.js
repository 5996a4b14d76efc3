import { subscribeToSelector } from "../subscribeToSelector";
import { selectFeedbackQueue } from "./feedbackSlice";
import { deliverFeedback } from "./feedbackThunks";

// The first delay exceeds the request timeout, so a retry starts after the first attempt ends.
const INITIAL_RETRY_DELAY_MS = 20_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Sends queued feedback at launch, then retries with backoff. Returns the function that stops it. */
export function startFeedbackFollower({ store, services }) {
  if (!services.backend) return () => {};

  const getQueue = () => selectFeedbackQueue(store.getState());
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let timeoutId;
  let isIdle = false;
  let isStopped = false;

  function scheduleRetry() {
    isIdle = getQueue().length === 0;
    if (isIdle) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } else {
      timeoutId = setTimeout(flushQueue, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  // Every message is attempted, so one that the server refuses does not block the others.
  async function flushQueue() {
    for (const message of getQueue()) await store.dispatch(deliverFeedback(message));
    if (!isStopped) scheduleRetry();
  }

  const unsubscribe = subscribeToSelector(store, selectFeedbackQueue, () => {
    if (isIdle) scheduleRetry();
  });
  flushQueue();

  return () => {
    isStopped = true;
    clearTimeout(timeoutId);
    unsubscribe();
  };
}
