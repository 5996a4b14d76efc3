export default {
  name: "Island coast",
  description: "Along sand and cliffs to the lighthouse.",
  landmarks: [
    { dayIndex: 1, name: "Ferry Pier", labelSide: "below" },
    { dayIndex: 7, name: "Harbour Row", labelSide: "below" },
    { dayIndex: 15, name: "Shell Beach", labelSide: "right" },
    { dayIndex: 20, name: "Marram Dunes", labelSide: "below" },
    { dayIndex: 25, name: "Painted Huts", labelSide: "right" },
    { dayIndex: 32, name: "Seal Point", labelSide: "right" },
    { dayIndex: 38, name: "Barley Down", labelSide: "right" },
    { dayIndex: 43, name: "White Mill", labelSide: "right" },
    { dayIndex: 50, name: "Gull Cove", labelSide: "right" },
    { dayIndex: 56, name: "West Croft", labelSide: "below" },
    { dayIndex: 63, name: "Arch View", labelSide: "right" },
    { dayIndex: 68, name: "Old Chapel", labelSide: "left" },
    { dayIndex: 75, name: "North Light", labelSide: "left" },
  ],
};
