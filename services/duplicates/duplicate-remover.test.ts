import { expect, it } from "vitest";
import { createJpeg } from "@/test/images";
import { abortAfter, createAppWithFiles, editAsset, getSortedHashes, listLibraryHashes } from "@/test/library-fixtures";
import { AbortError } from "@/utils/job";
import { findDuplicateGroups } from "./duplicate-groups";

/** Two groups, each of a keeper and a selected exact copy. */
async function createSelections() {
  const { app } = await createAppWithFiles(await Promise.all([1, 1, 2, 2].map((seed) => createJpeg({ seed }))));
  await app.photoScanner.scanPhotos();
  const groups = await findDuplicateGroups(app.photoStore.listRecords());
  return { app, selections: groups.map(({ keeper, photos }) => ({ keeper, selectedPhotos: photos.slice(1) })) };
}

async function editPhoto(app, photo) {
  await editAsset(app, photo, await createJpeg({ seed: 9 }));
}

function removePhoto(app, photo) {
  return app.device.photoLibrary.removeAsset(photo.assetUri);
}

it("deletes the selections of all groups through one prompt", async () => {
  const { app, selections } = await createSelections();
  await app.duplicateRemover.deleteSelections(selections);
  const keepers = selections.map(({ keeper }) => keeper);
  expect(app.host.deletePromptSizes).toEqual([2]);
  expect(new Set(app.photoStore.listRecords())).toEqual(new Set(keepers));
  expect(await listLibraryHashes(app)).toEqual(getSortedHashes(keepers));
});

it("changes nothing when the prompt is refused", async () => {
  const { app, selections } = await createSelections();
  const records = app.photoStore.listRecords();
  app.controls.setState({ deletePromptMode: "refuse" });
  await expect(app.duplicateRemover.deleteSelections(selections)).rejects.toMatchObject({
    code: "photos.errors.nothingDeleted",
  });
  expect(app.photoStore.listRecords()).toEqual(records);
  expect(await listLibraryHashes(app)).toHaveLength(4);
});

it("shows no prompt when it is cancelled before every photo is checked", async () => {
  const { app, selections } = await createSelections();
  await expect(app.duplicateRemover.deleteSelections(selections, abortAfter(1))).rejects.toThrow(AbortError);
  expect(app.host.deletePromptSizes).toEqual([]);
});

it.each([
  ["a keeper was edited", editPhoto, ({ keeper }) => keeper],
  ["a keeper was removed", removePhoto, ({ keeper }) => keeper],
  ["a selected copy was edited", editPhoto, ({ selectedPhotos }) => selectedPhotos[0]],
])("deletes nothing when %s after the scan", async (_, changePhoto, getPhoto) => {
  const { app, selections } = await createSelections();
  const photo = getPhoto(selections[1]);
  await changePhoto(app, photo);
  await expect(app.duplicateRemover.deleteSelections(selections)).rejects.toMatchObject({
    code: "cleanup.errors.photoChanged",
    values: { name: photo.displayName },
  });
  expect(app.host.deletePromptSizes).toEqual([]);
});

it("takes every changed photo out of its group in one attempt", async () => {
  const { app, selections } = await createSelections();
  await Promise.all(selections.map(({ keeper }) => editPhoto(app, keeper)));
  await Promise.allSettled([app.duplicateRemover.deleteSelections(selections)]);
  expect(await findDuplicateGroups(app.photoStore.listRecords())).toEqual([]);
});

it("drops the record of a selected copy that is already gone", async () => {
  const { app, selections } = await createSelections();
  await removePhoto(app, selections[0].selectedPhotos[0]);
  await app.duplicateRemover.deleteSelections(selections);
  expect(app.photoStore.listRecords()).toHaveLength(2);
});

it("never deletes a keeper, even if it is selected", async () => {
  const { app, selections } = await createSelections();
  const { keeper, selectedPhotos } = selections[0];
  await app.duplicateRemover.deleteSelections([{ keeper, selectedPhotos: [keeper, ...selectedPhotos] }]);
  expect(await listLibraryHashes(app)).toContain(keeper.sha256);
});
