import { act, renderHook } from "@testing-library/react-native";
import { useMissionForm } from "../../hooks/useMissionForm";

const MISSION = { spokenText: "drink 2,5 litres", kind: "water", target: 2500, unit: "ml" };

function submitForm({ spokenText = MISSION.spokenText, targetChanges }) {
  const onSave = jest.fn();
  const { result } = renderHook(() =>
    useMissionForm({ mission: MISSION, spokenText, otherTexts: ["floss"], onSave }),
  );
  if (targetChanges) act(() => result.current.changeTarget(targetChanges));
  act(() => result.current.submitForm());
  return { form: result.current, savedFields: onSave.mock.lastCall?.[0] };
}

test.each([
  [{ text: "3,5" }, { target: 3500, unit: "ml" }],
  [{ text: "" }, { target: null, unit: null }],
  [
    { text: "10,000", unit: "steps" },
    { target: 10_000, unit: "steps" },
  ],
])("the target %j is saved as %j with the wording untouched", (targetChanges, expected) => {
  expect(submitForm({ targetChanges }).savedFields).toEqual({ ...MISSION, ...expected });
});

test.each(["0", "-1", "lots", "0.0001"])("the target %s is refused with a message", (text) => {
  const { form, savedFields } = submitForm({ targetChanges: { text } });
  expect(savedFields).toBeUndefined();
  expect(form.targetError).toMatch(/number above zero/);
});

test("new wording brings its own kind and target", () => {
  const { savedFields } = submitForm({ spokenText: " read ten pages " });
  expect(savedFields).toEqual({
    spokenText: "read ten pages",
    kind: "reading",
    target: 10,
    unit: "pages",
  });
});

test.each([
  [/a few words/, "  "],
  [/already on your list/, "Floss"],
  [/up to 500 characters/, "x".repeat(501)],
])("invalid wording is refused with %s", (expectedMessage, spokenText) => {
  const { form, savedFields } = submitForm({ spokenText });
  expect(savedFields).toBeUndefined();
  expect(form.textError).toMatch(expectedMessage);
});
