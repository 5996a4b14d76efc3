import { act, renderHook } from "@testing-library/react-native";
import * as Speech from "expo-speech";
import { Provider } from "react-redux";
import { ServicesContext } from "../../context/ServicesContext";
import { useSpokenPrompt } from "../../hooks/useSpokenPrompt";
import { speechSynthesis } from "../../services/speechSynthesis";
import { guideMuteToggled } from "../../store/settings/settingsSlice";
import { createTestRuntime } from "../../test/testRuntime";

jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

const PROMPT = "What would you like to do each day?";
const listSpokenTexts = () => Speech.speak.mock.calls.map(([text]) => text);

async function renderPrompt({ isMuted = false } = {}) {
  const { services, store } = await createTestRuntime({
    journey: null,
    services: { speechSynthesis },
  });
  if (isMuted) store.dispatch(guideMuteToggled());
  const hook = renderHook(() => useSpokenPrompt(PROMPT), {
    wrapper: ({ children }) => (
      <Provider store={store}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </Provider>
    ),
  });
  return { ...hook, store };
}

beforeEach(() => jest.clearAllMocks());

test("the question is spoken once", async () => {
  const { rerender } = await renderPrompt();
  rerender();
  expect(listSpokenTexts()).toEqual([PROMPT]);
});

test("a muted guide is silent", async () => {
  await renderPrompt({ isMuted: true });
  expect(listSpokenTexts()).toEqual([]);
});

test("muting stops the current question", async () => {
  const { result } = await renderPrompt();
  await act(async () => result.current.toggleMute());
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test("repeat speaks the question again", async () => {
  const { result } = await renderPrompt();
  await act(async () => void result.current.repeatPrompt());
  expect(listSpokenTexts()).toEqual([PROMPT, PROMPT]);
});

test("unmuting on a later question does not speak an earlier one", async () => {
  const { store } = await renderPrompt({ isMuted: true });
  await act(async () => store.dispatch(guideMuteToggled()));
  expect(listSpokenTexts()).toEqual([]);
});
