import { noop, sortBy } from "lodash-es";
import sharp from "sharp";
import { describe, expect, it, vi } from "vitest";
import { DEFAULT_WATERMARK_PRESET } from "@/models/watermark";
import { readImageMetadata } from "@/services/imaging/image-metadata";
import { renderToImage } from "@/services/imaging/skia-image";
import { createJpeg } from "@/test/images";
import { abortAfter, createAppWithFiles, editAsset, getSortedHashes, listLibraryHashes } from "@/test/library-fixtures";
import { decodeUpright, findChangedRegion } from "@/test/pixel-comparison";
import { createAppWithPhotos } from "@/test/test-app";
import { getIds } from "@/utils/get-ids";

const TEXT_PRESET = { ...DEFAULT_WATERMARK_PRESET, text: "© Alder" };

function createPlainImage(background, { width = 640, height = 480 } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

function watermarkPhotos(app, photos, changes = {}, options = {}) {
  const preset = { ...TEXT_PRESET, ...changes };
  return app.watermarkService.watermarkPhotos(getIds(photos), preset, (name) => `${name}_marked`, options);
}

function listCopies(app) {
  return sortBy(app.photoStore.listRecords(), "displayName").filter((photo) => photo.sourcePhotoId);
}

/** Returns the copies' bytes. A logo is a red rectangle of 2:1. */
async function watermarkFiles(files, changes = {}) {
  const { app, photos } = await createAppWithFiles(files);
  const logo = await createPlainImage("red", { width: 800, height: 400 }).png().toBuffer();
  app.host.pickedAssetIds = [await app.device.photoLibrary.addAsset("logo.png", logo)];
  await app.logoService.pickWatermarkLogo();
  await watermarkPhotos(app, photos, { logoUri: app.watermarkPresetStore.getState().logoUri, ...changes });
  return Promise.all(listCopies(app).map((copy) => app.photoFileService.readPhoto(copy)));
}

async function watermarkFile(bytes, changes = {}) {
  return (await watermarkFiles([bytes], changes))[0];
}

async function findMark(changes, size) {
  const bytes = await createPlainImage("black", size).jpeg().toBuffer();
  return findChangedRegion(bytes, await watermarkFile(bytes, changes));
}

describe.each(["text", "logo"])("a %s watermark", (kind) => {
  it.each([
    ["tl", 0, 0],
    ["tr", 2, 0],
    ["center", 1, 1],
    ["bl", 0, 2],
    ["br", 2, 2],
  ])("at %s lies in column %i and row %i of a 3 x 3 grid", async (position, column, row) => {
    const { left, right, top, bottom } = await findMark({ kind, position });
    expect([left, right, top, bottom].map((edge) => Math.floor(3 * edge))).toEqual([column, column, row, row]);
  });

  it("is twice as wide at twice the scale", async () => {
    const [small, large] = [await findMark({ kind, scale: 0.25 }), await findMark({ kind, scale: 0.5 })];
    expect((large.right - large.left) / (small.right - small.left)).toBeCloseTo(2, 0.7);
  });

  it("is as opaque as the preset says", async () => {
    const { maxDifference } = await findMark({ kind, opacity: 0.3, scale: 0.5 });
    expect(maxDifference / 255).toBeCloseTo(0.3, 0.7);
  });
});

describe("text", () => {
  it.each([
    ["Latin words", "Alder Court Roofing ".repeat(6)],
    ["one long word", "W".repeat(120)],
    ["Arabic", "شركة الأسقف ".repeat(10)],
    ["CJK", "屋根修理".repeat(30)],
  ])("of 120 characters stays inside the margins: %s", async (_, text) => {
    const { left, right, top, bottom } = await findMark({ text, scale: 0.5 }, { width: 480, height: 480 });
    expect(Math.min(left, top, 1 - right, 1 - bottom)).toBeGreaterThan(0.02);
  });

  it("joins Arabic letters", async () => {
    const joined = await findMark({ text: "سسسس" });
    const separated = await findMark({ text: "س\u200cس\u200cس\u200cس" });
    expect(joined.right - joined.left).toBeLessThan(0.9 * (separated.right - separated.left));
  });

  it("draws different CJK characters differently", async () => {
    const bytes = await createJpeg();
    const copies = [await watermarkFile(bytes, { text: "屋" }), await watermarkFile(bytes, { text: "根" })];
    expect(await findChangedRegion(...copies)).not.toBeNull();
  });

  it("must not be blank", async () => {
    const { app, photos } = await createAppWithPhotos(1, { tier: "pro" });
    await expect(watermarkPhotos(app, photos, { text: " \u200b" })).rejects.toMatchObject({
      code: "watermark.errors.empty",
    });
  });

  it("is not validated when the preset uses a logo", async () => {
    expect(await findMark({ kind: "logo", text: "x".repeat(121) })).not.toBeNull();
  });
});

describe("a copy", () => {
  it.each([
    ...[2, 3, 4, 5, 6, 7, 8].map((orientation) => [
      `orientation ${orientation}`,
      (image) => image.withMetadata({ orientation }),
    ]),
    ["Display P3", (image) => image.withIccProfile("p3")],
    ["gray", (image) => image.toColorspace("b-w")],
    ["WebP", (image) => image.webp()],
  ])("of a photo in %s differs from it only at the mark", async (_, convertImage) => {
    const bytes = await convertImage(sharp(await createJpeg())).toBuffer();
    const { left, top } = await findChangedRegion(bytes, await watermarkFile(bytes));
    expect(Math.min(left, top)).toBeGreaterThan(0.66);
  });

  it("keeps a Display P3 profile and the colors that it describes", async () => {
    const bytes = await createPlainImage("#e02010").withIccProfile("p3").jpeg().toBuffer();
    const copy = await watermarkFile(bytes);
    const [originalPixels, copyPixels] = await Promise.all([bytes, copy].map(decodeUpright));
    expect((await sharp(copy).metadata()).icc).toEqual((await sharp(bytes).metadata()).icc);
    expect(copyPixels.data.subarray(0, 3)).toEqual(originalPixels.data.subarray(0, 3));
  });

  it("has the capture time and no position", async () => {
    const takenAt = "2026-05-12T09:00:00.250-06:00";
    const copy = await watermarkFile(await createJpeg({ takenAt, lat: 39.7, lon: -105 }));
    expect(readImageMetadata(copy)).toMatchObject({ takenAt, lat: null, lon: null });
  });

  it("looks like the preview", async () => {
    const bytes = await createJpeg();
    const { app } = await createAppWithFiles([]);
    const preview = await app.watermarkService.renderPreview(bytes, TEXT_PRESET);
    expect(await findChangedRegion(preview, await watermarkFile(bytes))).toBeNull();
  });
});

describe("a batch", () => {
  it("adds a copy of each photo and leaves the originals intact", async () => {
    const { app, folder, photos } = await createAppWithPhotos(2, { tier: "pro" });
    await watermarkPhotos(app, photos);
    expect(listCopies(app)).toMatchObject([
      { displayName: "photo-1_marked", folderId: folder.id, sourcePhotoId: photos[0].id },
      { displayName: "photo-2_marked", folderId: folder.id, sourcePhotoId: photos[1].id },
    ]);
    expect(await listLibraryHashes(app)).toEqual(expect.arrayContaining(getSortedHashes(photos)));
  });

  it("keeps the finished copies when it is cancelled", async () => {
    const { app, photos } = await createAppWithPhotos(4, { tier: "pro" });
    const { succeededCount } = await watermarkPhotos(app, photos, {}, abortAfter(1));
    expect(succeededCount).toBeOneOf([1, 2]);
    expect(listCopies(app)).toHaveLength(succeededCount);
  });

  it("names a damaged photo and continues", async () => {
    const { app, photos } = await createAppWithPhotos(3, { tier: "pro" });
    await editAsset(app, photos[1], (await createJpeg()).subarray(0, 3000));
    expect(await watermarkPhotos(app, photos)).toMatchObject({
      succeededCount: 2,
      skippedItems: [{ name: "photo-2", error: { code: "photos.errors.damaged" } }],
    });
  });

  it("names a photo that Skia opens but fails to draw", async () => {
    const { app, photos } = await createAppWithPhotos(1, { tier: "pro" });
    const skia = await app.platform.graphics.loadSkia();
    vi.spyOn(skia.Image, "MakeImageFromEncoded").mockReturnValueOnce(renderToImage(skia, photos[0], noop));
    expect(await watermarkPhotos(app, photos)).toMatchObject({
      succeededCount: 0,
      skippedItems: [{ name: "photo-1", error: { code: "photos.errors.damaged" } }],
    });
  });

  it("scales the logo to each photo's size", async () => {
    const sizes = [
      { width: 640, height: 480 },
      { width: 480, height: 640 },
      { width: 1280, height: 960 },
      { width: 480, height: 640 },
    ];
    const files = await Promise.all(sizes.map((size) => createPlainImage("black", size).jpeg().toBuffer()));
    const copies = await watermarkFiles(files, { kind: "logo", scale: 0.25 });
    const marks = await Promise.all(files.map((bytes, index) => findChangedRegion(bytes, copies[index])));
    expect(marks.map(({ left, right }) => right - left)).toEqual(sizes.map(() => expect.closeTo(0.25, 1.5)));
  });

  it("fails before it draws anything if the copies cannot fit on the disk", async () => {
    const { app, photos } = await createAppWithPhotos(2, { tier: "pro" });
    app.controls.setState({ diskCapacityBytes: 0 });
    await expect(watermarkPhotos(app, photos)).rejects.toMatchObject({ code: "storage.errors.diskFull" });
  });

  it("stores its preset", async () => {
    const { app, photos } = await createAppWithPhotos(1, { tier: "pro" });
    await watermarkPhotos(app, photos, { position: "tl" });
    await app.database.flushChanges();
    expect((await app.relaunchApp()).watermarkPresetStore.getState()).toEqual({ ...TEXT_PRESET, position: "tl" });
  });
});
