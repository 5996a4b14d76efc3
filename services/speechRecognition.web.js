// expo-speech-recognition ignores `requiresOnDeviceRecognition` on the web, where the browser may
// upload the audio. Recognition is therefore never started there.
export const speechRecognition = {
  requestAccess: async () => "unavailable",
};
