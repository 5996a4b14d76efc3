export const DAY_STATE_LABELS = {
  done: "Done",
  forgiven: "Forgiven",
  frozen: "Frozen",
  missed: "Missed",
  waiting: "Waiting",
  pending: "Today",
  today: "Today",
  future: "Ahead",
};

export const DAY_STATE_DESCRIPTIONS = {
  done: "Every mission, and one step taken.",
  forgiven: "This day counts as a step all the same.",
  frozen: "The trail kept this step for the next day.",
  missed: "A fresh trail began after this day.",
  waiting: "The trail waits, at no cost.",
  pending: "One mission at a time.",
  future: "This step is still to come.",
};
