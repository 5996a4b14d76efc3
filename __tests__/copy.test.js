import fs from "node:fs";
import path from "node:path";
import { parse } from "espree";

const BLAME_PATTERN =
  /\b(fail\w*|broke\w*|lost|ruin\w*|behind|lazy|excuses?|cheat\w*|should(?: have|['’]ve)|start(?:ing)? over)\b/i;

// rules/guide is excluded: its tables match words that users say, and none of them is displayed.
const SOURCE_DIRECTORIES = [
  "app",
  "backup",
  "components",
  "constants",
  "hooks",
  "notifications",
  "rules",
  "scenes",
  "store",
  "utils",
  "widgets",
];

function listSourceFiles() {
  return SOURCE_DIRECTORIES.filter((directory) => fs.existsSync(directory))
    .flatMap((directory) =>
      fs.readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
    )
    .filter((file) => file.endsWith(".js") && !file.startsWith(path.join("rules", "guide")));
}

function listStrings(file) {
  const { tokens } = parse(fs.readFileSync(file, "utf8"), {
    ecmaFeatures: { jsx: true },
    ecmaVersion: "latest",
    sourceType: "module",
    tokens: true,
  });
  return tokens
    .filter(({ type }) => ["String", "Template", "JSXText"].includes(type))
    .map(({ value }) => ({ file, value }));
}

test("no string in the app's source contains a blame word", () => {
  const strings = listSourceFiles().flatMap(listStrings);
  expect(strings.length).toBeGreaterThan(500);
  expect(strings.filter(({ value }) => BLAME_PATTERN.test(value))).toEqual([]);
});
