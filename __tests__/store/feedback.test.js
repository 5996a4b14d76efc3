import BackendError from "../../services/BackendError";
import { startFeedbackFollower } from "../../store/feedback/feedbackFollower";
import {
  feedbackDraftChanged,
  selectFeedbackDraft,
  selectFeedbackQueue,
} from "../../store/feedback/feedbackSlice";
import { FEEDBACK_MESSAGES, submitFeedback } from "../../store/feedback/feedbackThunks";
import { selectToast } from "../../store/toast/toastSlice";
import { createTestRuntime } from "../../test/testRuntime";

const UNREACHABLE_ERROR = new BackendError("unreachable", "Network error");
const HOUR_MS = 3_600_000;

let app;
let sendFeedback;

const submitText = (text) => app.dispatch(submitFeedback({ text, diagnostics: null }));
const listQueuedTexts = () => app.select(selectFeedbackQueue).map(({ text }) => text);

async function startFollower() {
  jest.useFakeTimers();
  const stopFollower = startFeedbackFollower(app);
  await jest.advanceTimersByTimeAsync(0);
  return stopFollower;
}

beforeEach(async () => {
  sendFeedback = jest.fn().mockRejectedValue(UNREACHABLE_ERROR);
  app = await createTestRuntime({ services: { backend: { sendFeedback } } });
});
afterEach(() => jest.useRealTimers());

test("a delivered message is sent once and reported", async () => {
  sendFeedback.mockResolvedValue();
  await startFollower();
  await submitText("Hello");
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(sendFeedback).toHaveBeenCalledTimes(1);
  expect(app.select(selectToast).message).toBe(FEEDBACK_MESSAGES.sent);
});

test("an undelivered message is queued and reported", async () => {
  await submitText("Hello");
  expect(listQueuedTexts()).toEqual(["Hello"]);
  expect(app.select(selectToast).message).toBe(FEEDBACK_MESSAGES.queued);
});

test("a queued message is sent at the next launch with the same id", async () => {
  await submitText("Hello");
  app = await app.restartApp();
  sendFeedback.mockResolvedValue();
  await startFollower();
  expect(sendFeedback.mock.calls[1]).toEqual(sendFeedback.mock.calls[0]);
  expect(listQueuedTexts()).toEqual([]);
});

test("the retry delay doubles up to five minutes", async () => {
  await startFollower();
  const startTime = Date.now();
  const attemptSeconds = [];
  sendFeedback.mockImplementation(async () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    throw UNREACHABLE_ERROR;
  });
  await submitText("Hello");
  await jest.advanceTimersByTimeAsync(900_000);
  expect(attemptSeconds).toEqual([0, 20, 60, 140, 300, 600, 900]);
});

test("an unsuccessful retry shows no further toast", async () => {
  await startFollower();
  await submitText("Hello");
  const toast = app.select(selectToast);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(app.select(selectToast)).toBe(toast);
});

test("a refused message is kept and does not block a later one", async () => {
  await submitText("Refused");
  await submitText("Accepted");
  sendFeedback.mockRejectedValueOnce(new BackendError("tooLarge", "413")).mockResolvedValue();
  await startFollower();
  expect(listQueuedTexts()).toEqual(["Refused"]);
});

test("a stopped follower makes no retry", async () => {
  const stopFollower = await startFollower();
  await submitText("Hello");
  stopFollower();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(sendFeedback).toHaveBeenCalledTimes(1);
});

test("the draft survives a restart", async () => {
  app.dispatch(feedbackDraftChanged("Half a thought"));
  app = await app.restartApp();
  expect(app.select(selectFeedbackDraft)).toBe("Half a thought");
});
