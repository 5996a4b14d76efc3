export default {
  name: "Island coast",
  description: "Along sand and cliffs to the lighthouse.",
  landmarks: [
    { dayIndex: 1, name: "Ferry Pier", labelPoint: [336, 160] },
    { dayIndex: 7, name: "Harbour Row", labelPoint: [76, 136] },
    { dayIndex: 15, name: "Shell Beach", labelPoint: [256, 98] },
    { dayIndex: 20, name: "Marram Dunes", labelPoint: [104, 92] },
    { dayIndex: 25, name: "Painted Huts", labelPoint: [54, -12] },
    { dayIndex: 32, name: "Seal Point", labelPoint: [346, 72] },
    { dayIndex: 38, name: "Barley Down", labelPoint: [96, 20] },
    { dayIndex: 43, name: "White Mill", labelPoint: [46, 92] },
    { dayIndex: 50, name: "Gull Cove", labelPoint: [300, 6] },
    { dayIndex: 56, name: "West Croft", labelPoint: [42, 68] },
    { dayIndex: 63, name: "Arch View", labelPoint: [256, 102] },
    { dayIndex: 68, name: "Old Chapel", labelPoint: [104, 4] },
    { dayIndex: 75, name: "North Light", labelPoint: [222, -26] },
  ],
};
