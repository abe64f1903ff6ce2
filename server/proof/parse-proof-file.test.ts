import { expect, test } from "vitest";
import { buildStampProofFile } from "@/models/stamp-api";
import { parseProofFile } from "@/server/proof/parse-proof-file";
import { buildStampRequest } from "@/server/test/stamp-requests";

const proofFile = buildStampProofFile(buildStampRequest(), {
  chainId: 1,
  txHash: `0x${"a".repeat(64)}`,
  proof: { salt: `0x${"b".repeat(64)}`, path: [] },
});
const json = JSON.stringify(proofFile, null, 2);

test.each([
  ["LF line endings", json],
  ["CRLF line endings", json.replaceAll("\n", "\r\n")],
  ["a byte order mark", `\uFEFF${json}`],
])("parses a file with %s", (_description, content) => {
  expect(parseProofFile(Buffer.from(content))).toEqual(proofFile);
});

test.each([
  ["UTF-16", Buffer.from(`\uFEFF${json}`, "utf16le")],
  ["truncated", Buffer.from(json.slice(0, 50))],
  ["empty", Buffer.alloc(0)],
])("rejects a file that is %s", (_description, bytes) => {
  expect(() => parseProofFile(bytes)).toThrow("The proof file is not UTF-8 JSON");
});

test.each([
  ["format", "shotdocket-stamp-v2"],
  ["txHash", "0x1234"],
  ["proof", undefined],
])("names an invalid %s", (field, value) => {
  expect(() => parseProofFile(Buffer.from(JSON.stringify({ ...proofFile, [field]: value })))).toThrow(`at ${field}`);
});
