import { expect } from "vitest";
import { test } from "./subject";

test("readEntries returns the latest value of each listed key", async ({ subject: { keyValueStore } }) => {
  await keyValueStore.writeEntries([
    ["photos/1", "old"],
    ["folders/1", "other"],
  ]);
  await keyValueStore.writeEntries([["photos/1", "屋根"]]);
  expect(await keyValueStore.readEntries([...(await keyValueStore.listKeys("photos/")), "absent"])).toEqual([
    ["photos/1", "屋根"],
  ]);
});

test("deleteEntries ignores a missing key", async ({ subject: { keyValueStore } }) => {
  await keyValueStore.writeEntries([["photos/1", "value"]]);
  await keyValueStore.deleteEntries(["photos/1", "photos/2"]);
  expect(await keyValueStore.listKeys("")).toEqual([]);
});

test("an empty list is accepted", async ({ subject: { keyValueStore } }) => {
  await expect(keyValueStore.writeEntries([])).resolves.toBeUndefined();
  await expect(keyValueStore.deleteEntries([])).resolves.toBeUndefined();
});
