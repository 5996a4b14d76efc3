export function readAppState(connection) {
  return connection.getFirstAsync(
    "SELECT changeCount, trialStartDate, utcOffsetMinutes FROM appState",
  );
}

export function incrementChangeCount(connection) {
  return connection.execAsync("UPDATE appState SET changeCount = changeCount + 1");
}

/** Stores `date` as the trial's start unless a start is already stored. */
export function initializeTrialStart(connection, date) {
  return connection.runAsync("UPDATE appState SET trialStartDate = coalesce(trialStartDate, ?)", [
    date,
  ]);
}

export function updateUtcOffset(connection, utcOffsetMinutes) {
  return connection.runAsync("UPDATE appState SET utcOffsetMinutes = ?", [utcOffsetMinutes]);
}
