/** The guide's questions, in order. `prompt` is also spoken; `vocabulary` biases recognition. */
export const GUIDE_QUESTIONS = {
  missions: {
    questionNo: 1,
    prompt: "What would you like to do each day?",
    placeholder: "Walk for half an hour, drink more water and practise piano…",
    vocabulary: ["litres", "pages", "push-ups", "meditate", "5k"],
  },
  photos: {
    questionNo: 2,
    prompt: "Would you like a photo, and on which days?",
    placeholder: "Every Sunday, just the first and last day, or no photos…",
    vocabulary: ["weekly", "fortnightly", "weekdays"],
  },
  policy: {
    questionNo: 3,
    prompt: "What should happen if you miss a day?",
    placeholder: "Forgive three days, pause the trail, or begin again…",
    vocabulary: ["grace", "freeze", "reset"],
  },
};
