import type { PDFDocumentProxy, RenderTask } from "pdfjs-dist";
import { type ReactNode, useEffect, useRef } from "react";

/** Keeps a zoomed page within the canvas memory that a phone's web view allows. */
const MAX_CANVAS_WIDTH = 2400;

export function PdfPage({
  pdf,
  pageNumber,
  zoom,
}: {
  pdf: PDFDocumentProxy;
  pageNumber: number;
  zoom: number;
}): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const container = containerRef.current;
    let renderTask: RenderTask | undefined;
    let isCancelled = false;

    async function renderPage(): Promise<void> {
      const page = await pdf.getPage(pageNumber);
      if (!container || isCancelled) {
        return;
      }
      const width = Math.min(MAX_CANVAS_WIDTH, container.clientWidth * devicePixelRatio);
      const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
      const canvas = Object.assign(document.createElement("canvas"), {
        width: viewport.width,
        height: viewport.height,
      });
      canvas.style.cssText = "display: block; width: 100%";
      renderTask = page.render({ canvas, viewport });
      await renderTask.promise;
      // The previous zoom level's canvas stays visible until this one is complete.
      container.replaceChildren(canvas);
      page.cleanup();
    }

    // Cancelling rejects the task, and loadPdf reports a failed read.
    renderPage().catch(() => {});
    return () => {
      isCancelled = true;
      renderTask?.cancel();
    };
  }, [pdf, pageNumber, zoom]);

  return <div ref={containerRef} />;
}
