import { hkdfSync } from "node:crypto";
import * as fc from "fast-check";
import { deriveKeys } from "../../backup/cloud/deriveKeys";
import { formatRecoveryCode, parseRecoveryCode } from "../../backup/cloud/recoveryCode";

const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const SECRET = Uint8Array.from({ length: 16 }, (_, index) => index);
const CODE = formatRecoveryCode(SECRET);
const secretArbitrary = fc.uint8Array({ minLength: 16, maxLength: 16 });

function expectParseError(text, code) {
  expect(() => parseRecoveryCode(text)).toThrow(expect.objectContaining({ code }));
}

test("every secret survives formatting and parsing", () => {
  fc.assert(
    fc.property(secretArbitrary, (secret) => {
      expect(parseRecoveryCode(formatRecoveryCode(secret))).toEqual(secret);
    }),
  );
});

test.each([
  ["lower case", CODE.toLowerCase()],
  ["no separators", CODE.replaceAll("-", "")],
  ["spaces and line breaks", ` ${CODE.replaceAll("-", " \r\n\u00A0")}\t`],
  ["en dashes, quotes and a zero-width space", `“${CODE.replaceAll("-", "–")}\u200B”.`],
  ["O for 0 and l for 1", CODE.replaceAll("0", "O").replaceAll("1", "l")],
  ["full-width digits", CODE.replaceAll("0", "０")],
])("a code with %s is accepted", (name, text) => {
  expect(parseRecoveryCode(text)).toEqual(SECRET);
});

test("every single wrong character is caught", () => {
  const characters = [...CODE.replaceAll("-", "")];
  characters.forEach((expectedCharacter, index) => {
    for (const character of `${ALPHABET}UЖ`.replace(expectedCharacter, "")) {
      expectParseError(characters.with(index, character).join(""), "codeTypo");
    }
  });
});

test.each(["", CODE.slice(1), `${CODE}A`])("the length of %j is reported", (text) => {
  expectParseError(text, "codeLength");
});

test("the token and key equal the documented HKDF outputs", () => {
  const deriveHex = (info) => Buffer.from(hkdfSync("sha256", SECRET, "", info, 32)).toString("hex");
  const { encryptionKey, token } = deriveKeys(SECRET);
  expect(token).toBe(deriveHex("cairnlight/1/token"));
  expect(Buffer.from(encryptionKey).toString("hex")).toBe(deriveHex("cairnlight/1/encryption"));
});
