export default {
  name: "Mountain summit",
  description: "Through pines and past a tarn to the cairn.",
  landmarks: [
    { dayIndex: 1, name: "Meadow Gate", labelPoint: [46, 138] },
    { dayIndex: 7, name: "Sheepfold", labelPoint: [206, 131] },
    { dayIndex: 14, name: "Pinewood", labelPoint: [280, 112] },
    { dayIndex: 19, name: "Deer Glade", labelPoint: [152, 108] },
    { dayIndex: 25, name: "Ember Camp", labelPoint: [178, 12] },
    { dayIndex: 31, name: "Mirror Tarn", labelPoint: [146, 60] },
    { dayIndex: 38, name: "High Pasture", labelPoint: [196, 94] },
    { dayIndex: 44, name: "Old Stones", labelPoint: [186, -4] },
    { dayIndex: 50, name: "Larch Hut", labelPoint: [346, 64] },
    { dayIndex: 56, name: "Silver Falls", labelPoint: [74, 232] },
    { dayIndex: 62, name: "Goat Ledge", labelPoint: [346, 200] },
    { dayIndex: 68, name: "Snowline", labelPoint: [176, 70] },
    { dayIndex: 75, name: "Summit Cairn", labelPoint: [186, -8] },
  ],
};
