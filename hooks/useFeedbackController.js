import { useController, useForm } from "react-hook-form";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { countCharacters, MAX_FEEDBACK_LENGTH } from "../rules/limits";
import {
  feedbackDraftChanged,
  selectFeedbackDraft,
  selectFeedbackQueue,
} from "../store/feedback/feedbackSlice";
import { submitFeedback } from "../store/feedback/feedbackThunks";
import { useDiagnostics } from "./useDiagnostics";

function validateText(text) {
  if (text.trim() === "") return "Write a few words first.";
  const excessLength = countCharacters(text) - MAX_FEEDBACK_LENGTH;
  if (excessLength <= 0) return true;
  return `Feedback can have up to ${MAX_FEEDBACK_LENGTH} characters. This is ${excessLength} over.`;
}

export function useFeedbackController({ onClose }) {
  const dispatch = useDispatch();
  const { backend } = useServices();
  const diagnostics = useDiagnostics();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { text: useSelector(selectFeedbackDraft), includesDiagnostics: false },
  });
  const { field: textField, fieldState: textState } = useController({
    control,
    name: "text",
    rules: { validate: validateText },
  });
  const { field: diagnosticsField } = useController({ control, name: "includesDiagnostics" });

  function changeText(text) {
    textField.onChange(text);
    dispatch(feedbackDraftChanged(text));
  }

  function sendFeedback({ text, includesDiagnostics }) {
    const valuesByKey = Object.fromEntries(diagnostics.map(({ key, value }) => [key, value]));
    dispatch(submitFeedback({ text, diagnostics: includesDiagnostics ? valuesByKey : null }));
    onClose();
  }

  return {
    isAvailable: backend !== null,
    queuedCount: useSelector(selectFeedbackQueue).length,
    textFieldProps: {
      ref: textField.ref,
      value: textField.value,
      error: textState.error?.message,
      onBlur: textField.onBlur,
      onChangeText: changeText,
    },
    diagnostics,
    includesDiagnostics: diagnosticsField.value,
    setIncludesDiagnostics: diagnosticsField.onChange,
    // Stays true while the screen closes, so that a second tap cannot queue a duplicate.
    isSubmitting: formState.isSubmitting || formState.isSubmitSuccessful,
    submitForm: handleSubmit(sendFeedback),
  };
}
