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
