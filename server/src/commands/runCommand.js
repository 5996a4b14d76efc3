/** Runs `command`. If it rejects, prints `errorPrefix` and the cause, and exits with status 1. */
export async function runCommand(errorPrefix, command) {
  try {
    await command();
  } catch (error) {
    // A refused connection is an AggregateError that has a code and an empty message.
    const { message, code } = error.cause ?? error;
    console.error(`${errorPrefix}: ${message || code}`);
    process.exit(1);
  }
}
