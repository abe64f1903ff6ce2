import { PDFDict, type PDFDocument, PDFName, PDFNumber, PDFRef, PDFStream } from "@cantoo/pdf-lib";
import { uniqBy } from "lodash-es";
import { getMarkerSize } from "@/services/reports/layout/markers";
import { getPhotoSlots, type ReportPage, type Slot } from "@/services/reports/layout/report-pages";
import { hasSameAspectRatio, type Size } from "@/utils/size";

interface PdfImage extends Size {
  ref: PDFRef;
}

/** Includes the images inside form XObjects, in which an engine may wrap an SVG. */
function listImages(resources: PDFDict | undefined): PdfImage[] {
  const refs = resources?.lookupMaybe(PDFName.of("XObject"), PDFDict)?.values() ?? [];
  return refs.flatMap((ref) => {
    const stream = resources?.context.lookup(ref);
    if (!(ref instanceof PDFRef) || !(stream instanceof PDFStream)) {
      return [];
    }
    if (stream.dict.lookup(PDFName.of("Subtype")) !== PDFName.of("Image")) {
      const formResources = stream.dict.lookupMaybe(PDFName.of("Resources"), PDFDict);
      return formResources === resources ? [] : listImages(formResources);
    }
    const readNumber = (key: string): number => stream.dict.lookup(PDFName.of(key), PDFNumber).asNumber();
    return [{ ref, width: readNumber("Width"), height: readNumber("Height") }];
  });
}

function listPageImages(pdf: PDFDocument, pageIndex: number): PdfImage[] {
  return uniqBy(listImages(pdf.getPage(pageIndex).node.Resources()), (image) => image.ref);
}

/** Returns each slot's marker in slot order, or null unless every marker occurs once, on its own page. */
export function findMarkerRefs(pdf: PDFDocument, pages: readonly ReportPage[]): PDFRef[] | null {
  if (pdf.getPageCount() !== pages.length) {
    return null;
  }
  const matchesBySlot = pages.flatMap((page, pageIndex) => {
    const images = listPageImages(pdf, pageIndex);
    return getPhotoSlots(page).map((slot) => {
      const { width, height } = getMarkerSize(slot.slotIndex);
      return images.filter((image) => image.width === width && image.height === height);
    });
  });
  return matchesBySlot.every((matches) => matches.length === 1) ? matchesBySlot.flat().map((image) => image.ref) : null;
}

/** Each expected size must match an image of its own. */
function containsShapes(images: readonly Size[], expectedSizes: readonly Size[]): boolean {
  const unmatchedImages = new Set(images);
  return expectedSizes.every((size) => {
    const match = [...unmatchedImages].find((image) => hasSameAspectRatio(image, size));
    return match !== undefined && unmatchedImages.delete(match);
  });
}

/** Checks a PDF printed with the photos inline. It compares shapes, because an engine may resample an image. */
export function hasEveryPhoto(
  pdf: PDFDocument,
  pages: readonly ReportPage[],
  getImageUri: (slot: Slot) => string,
): boolean {
  return (
    pdf.getPageCount() === pages.length &&
    pages.every((page, pageIndex) => {
      // An engine embeds two identical photos once.
      const distinctPhotos = uniqBy(getPhotoSlots(page), getImageUri).map((slot) => slot.photo);
      return containsShapes(listPageImages(pdf, pageIndex), distinctPhotos);
    })
  );
}
