import { hash } from "node:crypto";
import { expect, test } from "vitest";
import { computeSubmissionDigest } from "@/server/proof/submission-digest";
import { buildStampRequest } from "@/server/test/stamp-requests";

const request = buildStampRequest();

test.each([
  [{}, '"2026-05-04T09:30:15.25+02:00",48.20849,16.37208'],
  [{ takenAt: null, lat: null, lon: null }, "null,null,null"],
  [{ takenAt: null, lat: -0, lon: 0.0000001 }, "null,0,1e-7"],
])("the digest of a request with %j is the SHA-256 of its canonical JSON", (change, expectedJson) => {
  const expected = `0x${hash("sha256", `["${request.sha256}",${expectedJson}]`)}`;

  expect(computeSubmissionDigest({ ...request, ...change })).toBe(expected);
});
