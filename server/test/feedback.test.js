import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { MAX_FEEDBACK_LENGTH } from "../../rules/limits.js";
import { assertError, describeEachStore, setUpSuite } from "./support/testApp.js";

describeEachStore("feedback", (openStore) => {
  const suite = setUpSuite(openStore);
  const postFeedback = (body) => suite.app.inject({ method: "POST", url: "/feedback", body });

  /** Posts `message` and resolves to every stored message with its id. */
  async function storeFeedback({ id = randomUUID(), ...message }) {
    const response = await postFeedback({ id, ...message });
    assert.equal(response.statusCode, 204, response.body);
    return (await suite.store.listFeedback(100)).filter((entry) => entry.id === id);
  }

  test("text and diagnostics are stored as sent", async () => {
    const message = {
      text: "  '); DROP TABLE feedback; --\n\\ Très bien 🥾",
      diagnostics: { system: "iOS 18" },
    };
    const [{ text, diagnostics }] = await storeFeedback(message);
    assert.deepEqual({ text, diagnostics }, message);
  });

  test("a repeated id is stored once", async () => {
    const message = { id: randomUUID(), text: "Hello" };
    await Promise.all([postFeedback(message), postFeedback(message)]);
    assert.equal((await storeFeedback(message)).length, 1);
  });

  test("id and diagnostics are optional", async () => {
    await postFeedback({ text: "Only text" });
    const [{ text, diagnostics }] = await suite.store.listFeedback(1);
    assert.deepEqual({ text, diagnostics }, { text: "Only text", diagnostics: null });
  });

  test("NUL and lone surrogates in text become replacement characters", async () => {
    const [{ text }] = await storeFeedback({ text: "a\0b\ud83dc" });
    assert.equal(text, "a\uFFFDb\uFFFDc");
  });

  test("NUL and lone surrogates in diagnostics are stored", async () => {
    const [{ diagnostics }] = await storeFeedback({
      text: "Hello",
      diagnostics: { system: "a\0b\ud83dc" },
    });
    assert.deepEqual(diagnostics, { system: "a\0b\ud83dc" });
  });

  test("the length limit counts code points", async () => {
    const longestText = "🥾".repeat(MAX_FEEDBACK_LENGTH);
    assert.equal((await postFeedback({ text: longestText })).statusCode, 204);
    assertError(await postFeedback({ text: `${longestText}!` }), 413, "tooLarge");
  });

  test("blank text gets 400", async () => {
    assertError(await postFeedback({ text: " \n" }), 400, "invalidRequest");
  });
});
