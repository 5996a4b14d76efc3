export default {
  name: "Mountain summit",
  description: "Through pines and past a tarn to the cairn.",
  landmarks: [
    { dayIndex: 1, name: "Meadow Gate", labelSide: "below" },
    { dayIndex: 7, name: "Sheepfold", labelSide: "below" },
    { dayIndex: 14, name: "Pinewood", labelSide: "right" },
    { dayIndex: 19, name: "Deer Glade", labelSide: "below" },
    { dayIndex: 25, name: "Ember Camp", labelSide: "left" },
    { dayIndex: 31, name: "Mirror Tarn", labelSide: "right" },
    { dayIndex: 38, name: "High Pasture", labelSide: "right" },
    { dayIndex: 44, name: "Old Stones", labelSide: "below" },
    { dayIndex: 50, name: "Larch Hut", labelSide: "left" },
    { dayIndex: 56, name: "Silver Falls", labelSide: "below" },
    { dayIndex: 62, name: "Goat Ledge", labelSide: "below" },
    { dayIndex: 68, name: "Snowline", labelSide: "left" },
    { dayIndex: 75, name: "Summit Cairn", labelSide: "left" },
  ],
};
