import { range } from "lodash-es";
import { describe, expect, test } from "vitest";
import { createReportFixture } from "@/test/report-fixtures";
import { getIds } from "@/utils/get-ids";
import { excludePhotos } from "./report-edits";

describe("a draft", () => {
  test("of a selection has those photos in capture order", async () => {
    const { app, folder, photos } = await createReportFixture();

    const draft = app.reportDraftService.createDraft(folder.id, [photos[2].id, photos[0].id]);

    expect(draft).toMatchObject({ title: "Roof A", photoOrder: [photos[0].id, photos[2].id] });
  });

  test("of a folder omits a copy whose source it has", async () => {
    const { app, folder, photos } = await createReportFixture();
    app.photoStore.updateRecord(photos[1].id, { sourcePhotoId: photos[0].id });
    app.photoStore.updateRecord(photos[2].id, { sourcePhotoId: "deleted-photo" });

    expect(app.reportDraftService.createDraft(folder.id).photoOrder).toEqual([photos[0].id, photos[2].id]);
  });

  test("starts each caption from the photo's caption, or else its description", async () => {
    const { app, photos, getItems } = await createReportFixture();
    app.photoStore.updateRecord(photos[0].id, { caption: "Ridge", description: "Unused" });
    app.photoStore.updateRecord(photos[1].id, { description: "Gutter" });

    expect(getItems().map((item) => item.caption)).toEqual(["Ridge", "Gutter", ""]);
  });

  test("keeps a cleared caption empty", async () => {
    const { app, photos, setEntry, getItems } = await createReportFixture();
    app.photoStore.updateRecord(photos[0].id, { caption: "Ridge" });
    setEntry(0, { caption: "" });

    expect(getItems()[0].caption).toBe("");
  });

  test("survives a kill, text over its limit included", async () => {
    const { app, reportId, setEntry, getDraft } = await createReportFixture();
    setEntry(0, { caption: "x".repeat(600) });
    await app.database.flushChanges();

    expect((await app.relaunchApp()).reportStore.getRecord(reportId)).toEqual(getDraft());
  });

  test("rejects an edit that the key-value store could not read back", async () => {
    const { setFields, getDraft } = await createReportFixture();

    expect(() => setFields({ description: "屋".repeat(700_000) })).toThrow("exceeds");
    expect(getDraft().description).toBe("");
  });

  test("passes its options to the next draft", async () => {
    const { app, folder, setOptions } = await createReportFixture();
    setOptions({ hasCoverPage: true });

    expect(app.reportDraftService.createDraft(folder.id).options.hasCoverPage).toBe(true);
  });
});

test("recent phrases are unique, not blank and newest first", async () => {
  const { app } = await createReportFixture();

  ["Ridge", "Gutter", " ", "Ridge "].forEach((caption) => app.reportDraftService.addRecentPhrase(caption));

  expect(app.reportPreferencesStore.getState().recentPhrases).toEqual(["Ridge", "Gutter"]);
});

describe("splitting 450 photos", () => {
  async function createSplitReport() {
    const { app, photos, reportId, setEntry, setFields } = await createReportFixture({ photoCount: 1 });
    const allPhotos = [photos[0], ...range(449).map(() => ({ ...photos[0], id: crypto.randomUUID() }))];
    app.photoStore.putRecords(allPhotos);
    setFields({ photoOrder: getIds(allPhotos) });
    setEntry(0, { heading: "North slope" });
    const parts = app.reportDraftService.splitDraft(reportId, (title, partNumber) => `${title} ${partNumber}`);
    return { app, allPhotos, parts, getItems: (part) => app.reportGenerator.getPrintableItems(part.id) };
  }

  test("keeps every photo, with numbers that run on", async () => {
    const { allPhotos, parts, getItems } = await createSplitReport();

    expect(parts.map((part) => part.title)).toEqual(["Roof A 1", "Roof A 2", "Roof A 3"]);
    expect(parts.flatMap(getItems).map((item) => [item.photo.id, item.photoNumber])).toEqual(
      allPhotos.map((photo, index) => [photo.id, `CL-12-${index + 1}`]),
    );
  });

  test("repeats the heading of a section that continues in the next part", async () => {
    const { parts, getItems } = await createSplitReport();

    expect(getItems(parts[1])[0].heading).toBe("North slope");
  });

  test("leaves no gap in the numbers when an earlier part loses a photo", async () => {
    const { app, allPhotos, parts, getItems } = await createSplitReport();

    app.reportDraftService.updateDraft(parts[0].id, (report) => excludePhotos(report, [allPhotos[5].id]));

    expect(getItems(parts[2])[0].photoNumber).toBe("CL-12-400");
  });

  test("keeps the numbers when an earlier part is deleted", async () => {
    const { app, parts, getItems } = await createSplitReport();

    await app.reportArchiveService.deleteReport(parts[1].id);

    expect(getItems(parts[2])[0].photoNumber).toBe("CL-12-401");
  });
});
