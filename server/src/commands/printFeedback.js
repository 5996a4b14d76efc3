// Usage: npm run feedback -- [--limit 50] [--json]. Prints the latest messages, newest first.
import { parseArgs } from "node:util";
import { readConfig } from "../config.js";
import { createPostgresStore } from "../postgres/store.js";
import { runCommand } from "./runCommand.js";

/** Escapes control characters other than tab and newline, which a terminal would interpret. */
function escapeControlCharacters(text) {
  return text.replace(
    /(?![\t\n])[\p{Control}\p{Bidi_Control}]/gu,
    (character) => `\\u${character.codePointAt(0).toString(16).padStart(4, "0")}`,
  );
}

function formatMessage({ id, receivedAt, text, diagnostics }) {
  const heading = [receivedAt.toISOString(), id];
  if (diagnostics) heading.push(JSON.stringify(diagnostics));
  const indentedLines = text.split(/\r?\n/).map((line) => `    ${line}`);
  return [heading.join("  "), ...indentedLines].join("\n");
}

await runCommand("Cannot read feedback", async () => {
  const { values } = parseArgs({
    options: { limit: { type: "string", default: "50" }, json: { type: "boolean" } },
  });
  const limit = Number(values.limit);
  if (!Number.isSafeInteger(limit) || limit < 1) {
    throw new Error(`--limit must be a positive integer, received "${values.limit}"`);
  }

  const store = createPostgresStore(readConfig().database);
  const messages = await store.listFeedback(limit);
  await store.close();

  const output = values.json
    ? JSON.stringify(messages, null, 2)
    : messages.map(formatMessage).join("\n\n");
  console.log(escapeControlCharacters(output) || "No feedback yet.");
});
