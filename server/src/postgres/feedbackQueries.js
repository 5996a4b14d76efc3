export function createFeedbackQueries({ queryRows }) {
  return {
    addFeedback: ({ id, text, diagnostics }) =>
      queryRows(
        "addFeedback",
        "INSERT INTO feedback (id, text, diagnostics) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
        [id, text, diagnostics],
      ),

    /** Resolves to the latest `limit` messages, newest first. */
    listFeedback: (limit) =>
      queryRows(
        "listFeedback",
        `SELECT id, received_at AS "receivedAt", text, diagnostics
         FROM feedback ORDER BY received_at DESC LIMIT $1`,
        [limit],
      ),
  };
}
