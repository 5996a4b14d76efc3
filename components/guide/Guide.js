import Volume2 from "lucide-react-native/icons/volume-2";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { GUIDE_QUESTIONS } from "../../constants/guideQuestions";
import { useGuideController } from "../../hooks/useGuideController";
import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { usePresetSelection } from "../../hooks/usePresetSelection";
import { useScrollTarget } from "../../hooks/useScrollTarget";
import { spacing } from "../../src/design";
import { SetupProgress } from "../setup";
import { Button, RoundButton, Screen } from "../ui";
import AnswerControls from "./AnswerControls";
import AnswerField from "./AnswerField";
import DictationNotice from "./DictationNotice";
import MissionsResult from "./MissionsResult";
import PhotosResult from "./PhotosResult";
import PolicyResult from "./PolicyResult";
import PresetSheet from "./PresetSheet";
import QuestionHeader from "./QuestionHeader";

export default function Guide() {
  const guide = useGuideController();
  const { scrollRef, onTargetLayout, scrollToTarget } = useScrollTarget();
  const presets = usePresetSelection({ onApply: scrollToTarget });
  const isKeyboardVisible = useIsKeyboardVisible();
  const inputRef = useRef(null);
  const { question, dictation, speech } = guide;

  function toggleListening() {
    scrollRef.current.scrollTo({ y: 0, animated: false });
    if (dictation.isListening) dictation.stopListening();
    else dictation.startListening();
  }

  function selectPreset(preset) {
    dictation.stopListening();
    presets.selectPreset(preset);
  }

  const muteButton = (
    <RoundButton
      icon={speech.isMuted ? VolumeX : Volume2}
      label={speech.isMuted ? "Unmute the guide" : "Mute the guide"}
      disabled={dictation.isListening}
      onPress={speech.toggleMute}
    />
  );
  const footer = isKeyboardVisible ? (
    <Button label="Done" variant="secondary" isCompact onPress={Keyboard.dismiss} />
  ) : (
    <>
      <AnswerControls
        isListening={dictation.isListening}
        onType={() => inputRef.current.focus()}
        onToggleListening={toggleListening}
        onSelectPreset={question === GUIDE_QUESTIONS.missions ? selectPreset : null}
      />
      <Button label="Next" onPress={guide.goNext} />
    </>
  );

  return (
    <Screen
      headerCenter={<SetupProgress stepNumber={1} />}
      headerRight={muteButton}
      footer={footer}
      scrollRef={scrollRef}
      onBack={guide.goBack}
    >
      <QuestionHeader
        question={question}
        questionCount={guide.questionCount}
        isCompact={isKeyboardVisible}
        isListening={dictation.isListening}
        isSpeaking={speech.isSpeaking}
        onRepeat={speech.repeatPrompt}
      />
      <DictationNotice
        errorCode={dictation.errorCode}
        onDownloadModel={dictation.downloadModel}
        onOpenSettings={guide.openSystemSettings}
      />
      <AnswerField
        ref={inputRef}
        value={guide.answerText}
        placeholder={question.placeholder}
        isListening={dictation.isListening}
        isTooLong={guide.isAnswerTooLong}
        onChangeText={guide.changeAnswerText}
        onFocus={dictation.stopListening}
      />
      {question === GUIDE_QUESTIONS.missions ? (
        <View onLayout={onTargetLayout} style={styles.missions}>
          <MissionsResult onSelectPreset={selectPreset} />
        </View>
      ) : null}
      {question === GUIDE_QUESTIONS.photos ? <PhotosResult /> : null}
      {question === GUIDE_QUESTIONS.policy ? <PolicyResult answerText={guide.answerText} /> : null}
      {presets.pendingPreset ? (
        <PresetSheet
          preset={presets.pendingPreset}
          onConfirm={presets.confirmPreset}
          onClose={presets.cancelPreset}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  missions: { gap: spacing.xl },
});
