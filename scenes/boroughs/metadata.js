export default {
  name: "City boroughs",
  description: "From the canal, over the river, to the bell tower.",
  landmarks: [
    { dayIndex: 1, name: "Canal Quay", labelSide: "below" },
    { dayIndex: 8, name: "Cherry Corner", labelSide: "below" },
    { dayIndex: 14, name: "Market Row", labelSide: "right" },
    { dayIndex: 20, name: "Baker’s Yard", labelSide: "below" },
    { dayIndex: 25, name: "Old Clock", labelSide: "right" },
    { dayIndex: 32, name: "Long Bridge", labelSide: "below" },
    { dayIndex: 39, name: "Fairground", labelSide: "left" },
    { dayIndex: 45, name: "Palm House", labelSide: "left" },
    { dayIndex: 50, name: "Park Gate", labelSide: "left" },
    { dayIndex: 56, name: "Star Dome", labelSide: "left" },
    { dayIndex: 62, name: "Artists’ Lane", labelSide: "below" },
    { dayIndex: 68, name: "High Gardens", labelSide: "left" },
    { dayIndex: 75, name: "Bell Tower", labelSide: "left" },
  ],
};
