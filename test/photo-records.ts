import { createPhotoRecord } from "@/models/photo";

/** The state of a photo store with one record for each entry of `overridesList`. The ids are "0", "1" and so on. */
export function createPhotoMap(overridesList) {
  const defaults = { storage: "library", format: "jpeg", folderId: "folder", width: 4, height: 3, bytes: 1 };
  return new Map(
    overridesList.map((overrides, index) => {
      const id = String(index);
      const names = { assetUri: `ph://${id}`, displayName: "-", originalName: "-.jpg" };
      return [id, createPhotoRecord({ id, ...defaults, ...names, ...overrides }, "2026-06-01T00:00:00.000Z")];
    }),
  );
}
