import { expect, it } from "vitest";
import { createPhotoRecord } from "@/models/photo";
import { findBurstGroups } from "./burst-groups";

const START_TIME = "2026-03-01T10:00:00.000Z";
const HASHES = { base: "0000000000000000", distance10: "00000000000003ff", distance11: "00000000000007ff" };

function createPhoto(id, elapsedMs, fields = {}) {
  const takenAt = elapsedMs === null ? null : new Date(Date.parse(START_TIME) + elapsedMs).toISOString();
  return createPhotoRecord(
    { id, displayName: id, originalName: id, takenAt, phash: HASHES.base, width: 400, height: 300, ...fields },
    START_TIME,
  );
}

function findGroupIds(...photos) {
  return findBurstGroups(photos).map((group) => group.photos.map((photo) => photo.id).join(","));
}

it("groups by burst id, whatever the times and hashes", () => {
  const first = createPhoto("a", 0, { burstId: "1", phash: null });
  expect(findGroupIds(first, createPhoto("b", 9000, { burstId: "1" }))).toEqual(["a,b"]);
});

it("does not apply the time rule to a photo that has a burst id", () => {
  const photos = [createPhoto("a", 0, { burstId: "1" }), createPhoto("b", 1, { burstId: "2" }), createPhoto("c", 2)];
  expect(findGroupIds(...photos)).toEqual([]);
});

it("groups shots 1.5 seconds apart at distance 10", () => {
  expect(findGroupIds(createPhoto("a", 900), createPhoto("b", 2400, { phash: HASHES.distance10 }))).toEqual(["a,b"]);
});

it.each([
  ["1.501 seconds later", createPhoto("b", 1501)],
  ["at distance 11", createPhoto("b", 100, { phash: HASHES.distance11 })],
  ["with no capture time", createPhoto("b", null)],
  ["with no hash", createPhoto("b", 100, { phash: null })],
  ["at the same local time in another zone", createPhoto("b", 0, { takenAt: "2026-03-01T10:00:00.000+02:00" })],
])("does not group a shot %s", (_, photo) => {
  expect(findGroupIds(createPhoto("a", 0), photo)).toEqual([]);
});

it.each([null, "1"])("does not count a copy as a frame (burst id: %s)", (burstId) => {
  const copy = createPhoto("b", 0, { burstId, sourcePhotoId: "a" });
  expect(findGroupIds(createPhoto("a", 0, { burstId }), copy)).toEqual([]);
});

it("keeps a burst that lasts longer than 1.5 seconds whole", () => {
  expect(findGroupIds(createPhoto("a", 0), createPhoto("b", 1000), createPhoto("c", 2000))).toEqual(["a,b,c"]);
});

it("skips an unlike photo between two frames", () => {
  const unlikePhoto = createPhoto("b", 300, { phash: HASHES.distance11 });
  expect(findGroupIds(createPhoto("a", 0), unlikePhoto, createPhoto("c", 600))).toEqual(["a,c"]);
});

it("merges two frames that a later frame matches", () => {
  const second = createPhoto("b", 300, { phash: HASHES.distance11 });
  const third = createPhoto("c", 600, { phash: HASHES.distance10 });
  expect(findGroupIds(createPhoto("a", 0), second, third)).toEqual(["a,b,c"]);
});

it("lists the groups and their photos in capture order", () => {
  const laterBurst = [createPhoto("a", 9100, { burstId: "1" }), createPhoto("b", 9000, { burstId: "1" })];
  expect(findGroupIds(...laterBurst, createPhoto("c", 100), createPhoto("d", 0))).toEqual(["d,c", "b,a"]);
});

it("chooses the keeper by the keeper rule, not by its index", () => {
  const largerPhoto = createPhoto("b", 100, { width: 800 });
  expect(findBurstGroups([createPhoto("a", 0), largerPhoto])[0].keeper).toBe(largerPhoto);
});
