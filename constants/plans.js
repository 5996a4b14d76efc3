export const PLAN_COPY = {
  pass: {
    name: "One-time pass",
    period: "once",
    terms: "Covers this challenge to its end, fresh starts included. Never renews.",
  },
  weekly: { name: "Weekly", period: "a week", terms: "Renews every week until you cancel." },
  quarterly: {
    name: "3 months",
    period: "every 3 months",
    terms: "Renews every 3 months until you cancel.",
  },
  yearly: { name: "Yearly", period: "a year", terms: "Renews every year until you cancel." },
};

export const PURCHASE_MESSAGES = {
  active: "Thank you. Your trail is open.",
  inactive: "The store hasn’t confirmed that yet. Your trail will open as soon as it does.",
  cancelled: "No purchase was made. Your trail is just as it was.",
  refused: "The store didn’t accept that purchase. Nothing has changed.",
  unreachable: "The store can’t be reached just now. Nothing has changed.",
};

export const RESTORE_MESSAGES = {
  ...PURCHASE_MESSAGES,
  active: "Your plan is back. Your trail is open.",
  inactive: "The store has no current plan for this challenge.",
};
