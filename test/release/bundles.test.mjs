// Checks release bundles in dist/ through their source maps. Arguments name the platforms.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";

function listBundledSources(platform) {
  const directory = path.join("dist", platform);
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => JSON.parse(fs.readFileSync(path.join(directory, name), "utf8")).sources);
}

const platforms = process.argv.length > 2 ? process.argv.slice(2) : ["web"];

for (const platform of platforms) {
  test(`the ${platform} release bundle holds no development or test module`, () => {
    const sources = listBundledSources(platform);
    assert.ok(sources.includes("/shell/Root.js"), "source maps must list the app's modules");
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|e2e|__tests__|scripts|server)\//.test(source)),
      [],
    );
  });
}

test("plain Node imports the rules", async () => {
  const rules = await import("../../rules/index.js");
  assert.deepEqual(Object.keys(rules), [
    "inferMission",
    "inferPolicy",
    "photoDaysFrom",
    "skyAt",
    "splitMissions",
    "traceJourney",
  ]);
});
