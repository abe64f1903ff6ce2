import { getDocument, OPS, Util } from "pdfjs-dist/legacy/build/pdf.mjs";

/** The box that `matrix` maps the unit square to, in points from the page's top left corner. */
function toImageBox([scaleX, , , scaleY, x, y]) {
  const [width, height] = [Math.abs(scaleX), Math.abs(scaleY)];
  const [left, top] = [Math.min(x, x + scaleX), Math.min(y, y + scaleY)];
  return { left, top, right: left + width, bottom: top + height, width, height };
}

async function readImage(page, objectId, matrix) {
  const objects = objectId.startsWith("g_") ? page.commonObjs : page.objs;
  const { data, width, height } = await new Promise((resolve) => objects.get(objectId, resolve));
  const channelCount = data.length / (width * height);
  return {
    ...toImageBox(matrix),
    pixelWidth: width,
    pixelHeight: height,
    /** The [red, green, blue] values at fractions of the box, as the page shows them. */
    getColor(x, y) {
      const column = Math.floor((matrix[0] > 0 ? x : 1 - x) * width);
      const row = Math.floor((matrix[3] < 0 ? y : 1 - y) * height);
      const offset = (row * width + column) * channelCount;
      return [...data.subarray(offset, offset + 3)];
    },
  };
}

async function readGraphics(page, viewport) {
  const { fnArray: operators, argsArray: operands } = await page.getOperatorList();
  const images = [];
  const strokeColors = new Set();
  const savedMatrices = [];
  let matrix = viewport.transform;
  for (const [index, operator] of operators.entries()) {
    const args = operands[index];
    if (operator === OPS.save) {
      savedMatrices.push(matrix);
    } else if (operator === OPS.paintFormXObjectBegin) {
      savedMatrices.push(matrix);
      matrix = args[0] ? Util.transform(matrix, args[0]) : matrix;
    } else if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) {
      matrix = savedMatrices.pop();
    } else if (operator === OPS.transform) {
      matrix = Util.transform(matrix, args);
    } else if (operator === OPS.setStrokeRGBColor) {
      strokeColors.add(args[0]);
    } else if (operator === OPS.paintImageXObject) {
      images.push(await readImage(page, args[0], matrix));
    }
  }
  return { images, strokeColors: [...strokeColors] };
}

async function readPage(page) {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const textRuns = items
    .filter((item) => item.str.trim())
    .map(({ str, transform, width, height }) => {
      const [, , , , left, baseline] = Util.transform(viewport.transform, transform);
      return { text: str, left, top: baseline - height, right: left + width, bottom: baseline };
    });
  return {
    width: viewport.width,
    height: viewport.height,
    text: items.map((item) => item.str + (item.hasEOL ? "\n" : "")).join(""),
    textRuns,
    ...(await readGraphics(page, viewport)),
  };
}

/**
 * Reads a PDF with pdf.js, which shares no code with the app's writer. Resolves to
 * `{ title, author, bookmarks, pages: [{ width, height, text, textRuns, images, strokeColors }] }`.
 */
export async function readPdf(bytes) {
  // pdf.js detaches the buffer that it is given.
  const pdf = await getDocument({ data: new Uint8Array(bytes), stopAtErrors: true, verbosity: 0 }).promise;
  try {
    const pages = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      pages.push(await readPage(await pdf.getPage(pageNumber)));
    }
    const bookmarks = [];
    for (const { title, dest } of (await pdf.getOutline()) ?? []) {
      bookmarks.push({ title, pageNumber: (await pdf.getPageIndex(dest[0])) + 1 });
    }
    const { info } = await pdf.getMetadata();
    return { title: info.Title, author: info.Author, bookmarks, pages };
  } finally {
    await pdf.destroy();
  }
}
