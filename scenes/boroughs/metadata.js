export default {
  name: "City boroughs",
  description: "Over the river and up to the bell tower.",
  landmarks: [
    { dayIndex: 1, name: "Canal Quay", labelPoint: [46, 140] },
    { dayIndex: 8, name: "Cherry Corner", labelPoint: [290, 136] },
    { dayIndex: 14, name: "Market Row", labelPoint: [350, 118] },
    { dayIndex: 20, name: "Baker’s Yard", labelPoint: [150, 115] },
    { dayIndex: 25, name: "Old Clock", labelPoint: [36, 102] },
    { dayIndex: 32, name: "Long Bridge", labelPoint: [206, 114] },
    { dayIndex: 39, name: "Fairground", labelPoint: [350, -28] },
    { dayIndex: 45, name: "Palm House", labelPoint: [66, 68] },
    { dayIndex: 50, name: "Park Gate", labelPoint: [190, 6] },
    { dayIndex: 56, name: "Star Dome", labelPoint: [78, 158] },
    { dayIndex: 62, name: "Artists’ Lane", labelPoint: [340, 140] },
    { dayIndex: 68, name: "High Gardens", labelPoint: [150, 48] },
    { dayIndex: 75, name: "Bell Tower", labelPoint: [198, -10] },
  ],
};
