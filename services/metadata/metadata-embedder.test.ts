import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { toCacheRef } from "@/platform/file-system";
import { readImageMetadata } from "@/services/imaging/image-metadata";
import { getPhotoSource } from "@/services/photos/photo-source";
import { createJpeg } from "@/test/images";
import { decodePixels } from "@/test/jpeg-fixtures";
import { computeSha256, createAppWithFiles, killAfterEachWrite, listLibraryHashes } from "@/test/library-fixtures";

const DETAILS = { description: "Roof <hail> & سقف 屋根", notes: "Ladder needed", tags: ["north slope"] };
const EXPECTED_TEXT = { description: `${DETAILS.description}\n\n${DETAILS.notes}`, tags: DETAILS.tags };

async function createDescribedPhoto({ bytes, controls } = {}) {
  const { app, photos } = await createAppWithFiles([bytes ?? (await createJpeg())], controls);
  app.photoService.updateDetails(photos[0].id, { ...photos[0], ...DETAILS });
  return { app, photo: app.photoStore.getRecord(photos[0].id) };
}

function embedMetadata({ app, photo }) {
  return app.metadataEmbedder.embedMetadata(photo.id, "original");
}

async function listKeptHashes({ app, photo }) {
  const versions = app.photoStore.listRecords().filter(({ sourcePhotoId }) => sourcePhotoId === photo.id);
  return Promise.all(versions.map(async (version) => computeSha256(await app.photoFileService.readPhoto(version))));
}

it("points the photo at a new version with the text and the same pixels", async () => {
  const { app, photo } = await createDescribedPhoto();
  await embedMetadata({ app, photo });
  const bytes = await app.photoFileService.readPhoto(photo);
  expect(readImageMetadata(bytes)).toMatchObject(EXPECTED_TEXT);
  expect((await decodePixels(bytes)).equals(await decodePixels(await createJpeg()))).toBe(true);
  expect(app.photoStore.listRecords()).toMatchObject([
    { id: photo.id, metadataEmbedded: true, bytes: bytes.length, sha256: await computeSha256(bytes) },
  ]);
});

it.each(["png", "webp", "avif"])("converts %s to a JPEG with the photo's date and place", async (format) => {
  const { app, photo } = await createDescribedPhoto({
    bytes: await sharp(await createJpeg({ width: 64, height: 48 }))
      .toFormat(format)
      .toBuffer(),
  });
  const capture = { takenAt: "2025-12-31T23:30:00-03:00", lat: -34.6037, lon: -58.3816 };
  app.photoStore.updateRecord(photo.id, capture);
  await embedMetadata({ app, photo });
  const bytes = await app.photoFileService.readPhoto(photo);
  expect(readImageMetadata(bytes)).toMatchObject({ format: "jpeg", ...capture, ...EXPECTED_TEXT });
});

it("saves no further version when the text is already embedded", async () => {
  const { app, photo } = await createDescribedPhoto();
  await embedMetadata({ app, photo });
  const records = app.photoStore.listRecords();
  await embedMetadata({ app, photo });
  expect(app.photoStore.listRecords()).toEqual(records);
});

it("keeps the thumbnail cache when it deletes the old version", async () => {
  const { app, photo } = await createDescribedPhoto();
  const { fileSystem, photoLibrary, thumbnailCache } = app.device;
  await thumbnailCache.resolveImageUri(getPhotoSource(photo), "thumbnail");
  await embedMetadata({ app, photo });
  expect(photoLibrary.listAllAssets()).toHaveLength(1);
  expect(await fileSystem.listDirectory(toCacheRef(thumbnailCache.directoryPath))).toHaveLength(1);
});

it("is no longer embedded after an edit", async () => {
  const { app, photo } = await createDescribedPhoto();
  await embedMetadata({ app, photo });
  app.photoService.updateDetails(photo.id, { ...photo, notes: "" });
  expect(app.photoStore.getRecord(photo.id).metadataEmbedded).toBe(false);
});

it.each([
  ["librarySaveMode", "photos.errors.librarySaveFailed"],
  ["keyValueWriteMode", "storage.errors.writeFailed"],
])("is not embedded while %s fails, and is after a retry", async (control, code) => {
  const { app, photo } = await createDescribedPhoto();
  app.controls.setState({ [control]: "fail" });
  await expect(embedMetadata({ app, photo })).rejects.toMatchObject({ code });
  expect(app.photoStore.getRecord(photo.id).metadataEmbedded).toBe(false);
  expect(await listLibraryHashes(app)).toContain(photo.sha256);

  app.controls.setState({ [control]: "succeed" });
  await embedMetadata({ app, photo });
  expect(app.photoStore.getRecord(photo.id).metadataEmbedded).toBe(true);
});

it("leaves the photo readable after a kill at any write", async () => {
  await killAfterEachWrite({
    arrange: createDescribedPhoto,
    act: embedMetadata,
    async verify({ app, photo }) {
      const record = app.photoStore.getRecord(photo.id);
      expect(await computeSha256(await app.photoFileService.readPhoto(record))).toBe(record.sha256);
    },
  });
});

describe("the old version", () => {
  it("is deleted through the system prompt", async () => {
    const { app, photo } = await createDescribedPhoto();
    expect(await embedMetadata({ app, photo })).toEqual({ isOldVersionKept: false });
    expect(app.host.deletePromptSizes).toEqual([1]);
    expect(await listLibraryHashes(app)).not.toContain(photo.sha256);
  });

  it.each([
    ["the prompt is refused", ({ app }) => app.controls.setState({ deletePromptMode: "refuse" })],
    [
      "the system has no delete prompt",
      ({ app }) => Object.assign(app.platform.photoLibrary, { hasDeletePrompt: false }),
    ],
    ["it is stamped", ({ app, photo }) => app.photoStamper.stampPhotos([photo.id])],
    [
      "it is a Live Photo",
      ({ app, photo }) => app.device.photoLibrary.updateAsset(photo.assetUri, { isLivePhoto: true }),
    ],
    [
      "the library damages the new version",
      ({ app }) => {
        app.platform.photoLibrary.createAsset = () => app.device.photoLibrary.addAsset("new.jpg", Uint8Array.of(0xff));
      },
    ],
  ])("is kept when %s", async (_, arrange) => {
    const context = await createDescribedPhoto();
    await arrange(context);
    expect(await embedMetadata(context)).toEqual({ isOldVersionKept: true });
    expect(await listKeptHashes(context)).toEqual([context.photo.sha256]);
  });

  it("is kept when the new version is a conversion", async () => {
    const context = await createDescribedPhoto({
      bytes: await sharp(await createJpeg())
        .png()
        .toBuffer(),
    });
    await embedMetadata(context);
    expect(await listKeptHashes(context)).toEqual([context.photo.sha256]);
  });

  it("is deleted when an earlier version holds the stamped bytes", async () => {
    const { app, photo } = await createDescribedPhoto();
    await app.photoStamper.stampPhotos([photo.id]);
    await embedMetadata({ app, photo });
    app.photoService.updateDetails(photo.id, { ...photo, notes: "" });
    await embedMetadata({ app, photo });
    expect(await listKeptHashes({ app, photo })).toEqual([photo.sha256]);
  });

  it("is kept when it is a capture that has not reached the library", async () => {
    const { app, photo } = await createDescribedPhoto({ controls: { photoLibraryPermission: "denied" } });
    app.pendingCaptureStore.putRecords([{ id: photo.id, takenAt: photo.addedAt, hasPhotoRecord: true }]);
    app.controls.setState({ photoLibraryPermission: "granted" });
    await embedMetadata({ app, photo });
    await app.captureService.recoverCaptures();
    expect(await listKeptHashes({ app, photo })).toEqual([photo.sha256]);
  });
});
