export const CLASSIC_PRESET = {
  name: "Classic five",
  description: "Two workouts, a diet, water, ten pages and a photo",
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

export const GENTLE_PRESET = {
  name: "Gentle four",
  description: "Walk, water, read and rest",
  photoSchedule: { weekdays: [0], dayIndexes: [1] },
  missions: [
    { spokenText: "Walk for 20 minutes", kind: "workout", target: 20, unit: "min" },
    { spokenText: "Drink 1.5 litres of water", kind: "water", target: 1500, unit: "ml" },
    { spokenText: "Read 5 pages", kind: "reading", target: 5, unit: "pages" },
    { spokenText: "Sit quietly for 5 minutes", kind: "mindful", target: 5, unit: "min" },
  ],
};

export const CREATIVE_PRESET = {
  name: "Curious mind",
  description: "Make, learn, read and keep in touch",
  photoSchedule: { weekdays: [], dayIndexes: [] },
  missions: [
    { spokenText: "Make something for 30 minutes", kind: "other", target: 30, unit: "min" },
    { spokenText: "Learn something new for 15 minutes", kind: "other", target: 15, unit: "min" },
    { spokenText: "Read 10 pages", kind: "reading", target: 10, unit: "pages" },
    { spokenText: "Check in with someone I care about", kind: "other", target: null, unit: null },
  ],
};
