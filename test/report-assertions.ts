import { minBy } from "lodash-es";
import { readSerialNumber } from "./report-photos";

/** For each coded photo of a readPdf result: its page, its serial number and the nearest photo number below it. */
export function listPrintedPhotos(pdf, numberPattern = /^CL-12-\d+$/) {
  return pdf.pages.flatMap((page, pageIndex) =>
    page.images.map((image) => {
      const numberRuns = page.textRuns.filter((run) => numberPattern.test(run.text) && run.top >= image.bottom);
      return {
        pageNumber: pageIndex + 1,
        serialNumber: readSerialNumber(image),
        photoNumber: minBy(numberRuns, "top")?.text,
      };
    }),
  );
}

/** What listPrintedPhotos must return for a report "CL-12" of these photos, with the default options. */
export function listExpectedPhotos(serialNumbers) {
  return serialNumbers.map((serialNumber, index) => ({
    pageNumber: Math.floor(index / 2) + 1,
    serialNumber,
    photoNumber: `CL-12-${index + 1}`,
  }));
}

/** Text that overflows a page pushes the footer into the bottom margin, or off the page. */
export function findOverflowingPageNumbers({ pages }) {
  const minBottomMargin = 27;
  return pages.flatMap(({ textRuns, height }, index) => {
    const footer = textRuns.find((run) => run.text.endsWith(`Page ${index + 1} of ${pages.length}`));
    return footer && footer.bottom <= height - minBottomMargin ? [] : [index + 1];
  });
}
