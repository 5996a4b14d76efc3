export const CLASSIC_PRESET = {
  name: "Classic five",
  photoSchedule: { weekdays: [0, 1, 2, 3, 4, 5, 6], dayIndexes: [] },
  missions: [
    {
      spokenText: "Two 45-minute workouts, one outdoors",
      kind: "workout",
      target: 90,
      unit: "min",
    },
    { spokenText: "Follow a diet, no alcohol", kind: "diet", target: null, unit: null },
    { spokenText: "Drink a gallon of water", kind: "water", target: 3785, unit: "ml" },
    { spokenText: "Read 10 pages", kind: "reading", target: 10, unit: "pages" },
    { spokenText: "Take a progress photo", kind: "photo", target: null, unit: null },
  ],
};
