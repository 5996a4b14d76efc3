export async function isEventProcessed(connection, id) {
  return (
    (await connection.getFirstAsync("SELECT id FROM processedEvents WHERE id = ?", [id])) !== null
  );
}

export function insertProcessedEvent(connection, id) {
  return connection.runAsync("INSERT INTO processedEvents (id) VALUES (?)", [id]);
}
