import { type PDFDocument, PDFHexString, PDFName } from "@cantoo/pdf-lib";
import { getDocumentTitle } from "@/services/reports/html/summary-html";
import type { ReportDocument } from "@/services/reports/layout/report-document";
import { getPhotoSlots } from "@/services/reports/layout/report-pages";

const APP_NAME = "ShotDocket";

function listBookmarks({ pages, locale }: ReportDocument): { title: string; pageNumber: number }[] {
  const sections = pages.flatMap((page) =>
    getPhotoSlots(page).map((slot) => ({ title: slot.heading, pageNumber: page.pageNumber })),
  );
  const logPage = pages.find((page) => page.kind === "log");
  const logBookmarks = logPage ? [{ title: locale.labels.photoLog, pageNumber: logPage.pageNumber }] : [];
  return [...sections.filter((section) => section.title), ...logBookmarks];
}

function addOutline(pdf: PDFDocument, document: ReportDocument): void {
  const { context } = pdf;
  const bookmarks = listBookmarks(document).map((bookmark) => ({ ...bookmark, ref: context.nextRef() }));
  if (bookmarks.length === 0) {
    return;
  }
  const outlineRef = context.register(
    context.obj({ Type: "Outlines", First: bookmarks[0]?.ref, Last: bookmarks.at(-1)?.ref, Count: bookmarks.length }),
  );
  bookmarks.forEach(({ title, pageNumber, ref }, index) => {
    const item = {
      Title: PDFHexString.fromText(title),
      Parent: outlineRef,
      Prev: bookmarks[index - 1]?.ref,
      Next: bookmarks[index + 1]?.ref,
      Dest: [pdf.getPage(pageNumber - 1).ref, "Fit"],
    };
    context.assign(ref, context.obj(item));
  });
  pdf.catalog.set(PDFName.of("Outlines"), outlineRef);
}

/** Sets the title, author and language, and turns the section headings into bookmarks. */
export function setDocumentProperties(pdf: PDFDocument, document: ReportDocument): void {
  pdf.setTitle(getDocumentTitle(document), { showInWindowTitleBar: true });
  pdf.setAuthor(document.business.name);
  pdf.setLanguage(document.locale.languageTag);
  pdf.setCreator(APP_NAME);
  pdf.setProducer(APP_NAME);
  addOutline(pdf, document);
}
