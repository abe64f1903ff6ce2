import { range } from "lodash-es";
import { describe, expect, test } from "vitest";
import { createRandom } from "@/dev/random";
import { createReportLocale } from "@/lib/report-locale";
import { findOverflowingPageNumbers } from "@/test/report-assertions";
import { createReportFixture, setUpChromiumPrinter } from "@/test/report-fixtures";
import { createCodedImage, readSerialNumber } from "@/test/report-photos";
import { fillEveryField, SAMPLE_PHRASES } from "@/test/report-texts";
import { createTranslator } from "@/test/translations";

const printHtml = setUpChromiumPrinter();

const LOGO_SERIAL_NUMBER = 100;

async function createFullFixture(options, fixtureOptions) {
  const fixture = await createReportFixture({ printHtml, photoCount: 4, ...fixtureOptions });
  fixture.setOptions({ showPhotoName: true, showCoordinates: true, paperSize: "letter", ...options });
  await fixture.pickLogo(await createCodedImage(LOGO_SERIAL_NUMBER).jpeg().toBuffer());
  return fixture;
}

function countOccurrences(text, substring) {
  return text.split(substring).length - 1;
}

describe.each(Object.entries(SAMPLE_PHRASES))("the longest %s text in every field", (_, phrase) => {
  test.each([
    ["a4", "succeed"],
    ["letter", "succeed"],
    ["a4", "dropMarkers"],
    ["letter", "dropMarkers"],
  ])("fits %s paper with printMode %s", async (paperSize, printMode) => {
    const fixture = await createFullFixture({ paperSize }, { controls: { printMode } });
    fillEveryField(fixture, phrase);

    const pdf = await fixture.generatePdf();

    const images = pdf.pages.flatMap((page) => page.images);
    expect(findOverflowingPageNumbers(pdf)).toEqual([]);
    expect(pdf.pages.map((page) => countOccurrences(page.text, "#"))).toEqual([17, 11]);
    expect(images.map(readSerialNumber)).toEqual([LOGO_SERIAL_NUMBER, 1, 2, 3, 4]);
    expect(images.filter((image) => image.height < 20)).toEqual([]);
  });

  test("fits the cover and the photo log", async () => {
    const fixture = await createFullFixture({ hasCoverPage: true, hasPhotoLog: true }, { photoCount: 12 });
    fillEveryField(fixture, phrase);

    expect(findOverflowingPageNumbers(await fixture.generatePdf())).toEqual([]);
  });
});

test.each([false, true])("CJK text of random lengths fits when hasCoverPage is %s", async (hasCoverPage) => {
  const fixture = await createFullFixture({ hasCoverPage }, { photoCount: 2 });
  for (const seed of range(1, 7)) {
    const random = createRandom(seed);
    fillEveryField(fixture, SAMPLE_PHRASES.CJK, () => random() ** 2);

    expect(findOverflowingPageNumbers(await fixture.generatePdf()), `seed ${seed}`).toEqual([]);
  }
});

test.for([
  ["Polish", "Zażółć"],
  ["Turkish", "İğneışık"],
  ["Vietnamese", "Hưhỏngmái"],
  ["English with ligatures", "soffitflashing"],
  ["Russian", "Крыша"],
  ["Chinese", "屋顶损坏"],
  ["Japanese", "ひょう被害"],
  ["Korean", "지붕손상"],
  ["Hindi", "छत"],
  // pdf.js returns right-to-left glyphs in visual order.
  ["Arabic", "سقف", "فقس"],
  ["emoji", "🏠"],
])("a caption in %s is selectable text", async ([, caption, expectedText = caption], { skip }) => {
  const { setEntry, generatePdf } = await createReportFixture({ printHtml, photoCount: 1 });
  setEntry(0, { caption });

  const [{ text }] = (await generatePdf()).pages;

  skip(text.includes("\0"), "No installed font covers this script");
  expect(text.normalize("NFKC")).toContain(expectedText);
});

test("markup and template syntax print as typed in every field", async () => {
  const text = "<img onerror=x> &amp; & {{x}} $& </style>";
  const { app, photos, setFields, setEntry, setOptions, generatePdf } = await createReportFixture({
    printHtml,
    photoCount: 1,
  });
  setFields({ title: text, description: text, client: text, address: text, referenceNumber: "<b>&" });
  setEntry(0, { caption: text, heading: text });
  setOptions({ showPhotoName: true });
  app.photoStore.updateRecord(photos[0].id, { displayName: text });
  app.businessProfileStore.updateState({ name: text, contact: text });

  const pageText = (await generatePdf()).pages[0].text.replace(/\s+/g, " ");

  expect(countOccurrences(pageText, text)).toBe(10);
  expect(pageText).toContain("<b>&-1");
});

test("an Arabic report mirrors, and its photo numbers stay in order", async () => {
  const { setFields, generatePdf } = await createReportFixture({ printHtml, photoCount: 1 });
  setFields({ referenceNumber: "2024-17" });

  const [page] = (await generatePdf({ locale: createReportLocale("ar", createTranslator("ar")) })).pages;

  expect(page.textRuns.find((run) => run.text === "2024-17-1").left).toBeGreaterThan(page.width / 2);
  expect(page.text).not.toContain("Page");
});
