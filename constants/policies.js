export const POLICY_COPY = {
  grace: {
    name: "Grace",
    description: "A few days are forgiven. After those, you begin again from Day 1.",
  },
  freeze: { name: "Freeze", description: "The trail waits for you. Your finish moves by a day." },
  reset: { name: "Reset", description: "A fresh Day 1. Your earlier walk is kept." },
};
