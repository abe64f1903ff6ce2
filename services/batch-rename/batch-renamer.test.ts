import { expect, it } from "vitest";
import { killAfterEachWrite } from "@/test/library-fixtures";
import { createAppWithPhotos } from "@/test/test-app";
import { getIds } from "@/utils/get-ids";
import { planBatchRename } from "./batch-renamer";

const ORIGINAL_NAMES = ["photo-1", "photo-2", "photo-3"];

async function createBatch(changes = {}) {
  const { app, folder, photos } = await createAppWithPhotos(3, { tier: "pro" });
  const photoIds = getIds(photos);
  const defaults = { folderId: folder.id, folderName: folder.name, pattern: "{seq}", startNumber: "1" };
  return { app, photoIds, request: { ...defaults, photoIds: [...photoIds].reverse(), ...changes } };
}

function listNames({ app, photoIds }) {
  return app.photoStore.getRecords(photoIds).map((photo) => photo.displayName);
}

it.each([
  ["{folder}_{seq}", "9", ["Roof A_009", "Roof A_010", "Roof A_011"]],
  ["{date}_{seq}", "999", ["2026-05-12_999", "2026-05-12_1000", "2026-05-12_1001"]],
  ["{seq}", " ٤٢ ", ["042", "043", "044"]],
  ["gutter", "1", ["gutter", "gutter_2", "gutter_3"]],
])("applies %s from %j in capture order", async (pattern, startNumber, expectedNames) => {
  const batch = await createBatch({ pattern, startNumber });
  batch.app.batchRenamer.renamePhotos(batch.request);
  expect(listNames(batch)).toEqual(expectedNames);
});

it("reuses the names that the batch gives up", async () => {
  const batch = await createBatch();
  batch.app.batchRenamer.renamePhotos(batch.request);
  batch.app.batchRenamer.renamePhotos({ ...batch.request, startNumber: "2" });
  expect(listNames(batch)).toEqual(["002", "003", "004"]);
});

it("previews and applies the same suffix for a name outside the batch", async () => {
  const { app, photoIds, request } = await createBatch();
  app.photoService.renamePhoto(photoIds[2], "002");
  const partialRequest = { ...request, photoIds: photoIds.slice(0, 2) };
  const preview = planBatchRename(app.photoStore.getState(), partialRequest);
  app.batchRenamer.renamePhotos(partialRequest);
  expect(preview.map(({ newName }) => newName)).toEqual(["001", "002_2"]);
  expect(listNames({ app, photoIds })).toEqual(["001", "002_2", "002"]);
});

it.each([
  [{ pattern: "a/{seq}" }, "names.errors.forbiddenCharacter"],
  [{ pattern: "{client}" }, "names.errors.unknownToken"],
  [{ startNumber: "" }, "batchRename.errors.invalidStart"],
  [{ startNumber: "1.5" }, "batchRename.errors.invalidStart"],
])("rejects %j", async (changes, code) => {
  const batch = await createBatch(changes);
  expect(() => batch.app.batchRenamer.renamePhotos(batch.request)).toThrow(expect.objectContaining({ code }));
  expect(listNames(batch)).toEqual(ORIGINAL_NAMES);
});

it("renames all or none after a kill at any write", async () => {
  const outcomes = new Set();
  await killAfterEachWrite({
    arrange: createBatch,
    async act({ app, request }) {
      app.batchRenamer.renamePhotos(request);
      await app.database.flushChanges();
    },
    verify: (batch) => outcomes.add(listNames(batch).join()),
  });
  expect([...outcomes]).toEqual([ORIGINAL_NAMES.join(), "001,002,003"]);
});
