"use dom";

import type { DOMProps } from "expo/dom";
import type { PDFDocumentProxy } from "pdfjs-dist";
import { type ReactNode, type TouchEvent, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { loadPdf, type ReadRange } from "./load-pdf";
import { PdfPage } from "./pdf-page";

const PAGE_GAP = 12;

interface PdfViewerProps {
  dom?: DOMProps;
  label: string;
  byteLength: number;
  zoom: number;
  readRange: ReadRange;
  onPageChange: (pageNumber: number) => Promise<void>;
  onPinch: (scale: number) => Promise<void>;
  onError: () => Promise<void>;
}

function getPinchDistance({ touches }: TouchEvent): number {
  const [first, second] = Array.from(touches);
  return first && second ? Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY) : 0;
}

/** Runs in a web view on a phone. It draws only the current page and its neighbors. */
export default function PdfViewer({
  label,
  byteLength,
  zoom,
  readRange,
  onPageChange,
  onPinch,
  onError,
}: PdfViewerProps): ReactNode {
  const [loaded, setLoaded] = useState<{ pdf: PDFDocumentProxy; aspectRatio: number } | null>(null);
  const [currentPageNumber, setCurrentPageNumber] = useState(1);
  const [pinch, setPinch] = useState({ startDistance: 0, scale: 1 });
  const scrollerRef = useRef<HTMLDivElement>(null);
  /** The point of the document at the center of the view, as fractions. */
  const centerRef = useRef({ x: 0.5, y: 0 });

  const startLoading = useEffectEvent(() => {
    const loadingTask = loadPdf(byteLength, readRange, reportError);
    function reportError(): void {
      if (!loadingTask.destroyed) {
        void onError();
      }
    }
    loadingTask.promise
      .then(async (pdf) => {
        const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
        setLoaded({ pdf, aspectRatio: width / height });
      })
      .catch(reportError);
    return () => void loadingTask.destroy();
  });
  useEffect(() => startLoading(), []);

  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    const { x, y } = centerRef.current;
    scroller?.scrollTo(
      x * scroller.scrollWidth - scroller.clientWidth / 2,
      y * scroller.scrollHeight - scroller.clientHeight / 2,
    );
  }, [zoom]);

  if (!loaded) {
    return null;
  }
  const { pdf, aspectRatio } = loaded;

  function handleScroll({
    scrollLeft,
    scrollTop,
    scrollWidth,
    scrollHeight,
    clientWidth,
    clientHeight,
  }: HTMLElement): void {
    centerRef.current = {
      x: (scrollLeft + clientWidth / 2) / scrollWidth,
      y: (scrollTop + clientHeight / 2) / scrollHeight,
    };
    const pageNumber = Math.min(pdf.numPages, Math.floor(centerRef.current.y * pdf.numPages) + 1);
    if (pageNumber !== currentPageNumber) {
      setCurrentPageNumber(pageNumber);
      void onPageChange(pageNumber);
    }
  }

  function updatePinch(event: TouchEvent): void {
    const distance = getPinchDistance(event);
    if (distance > 0) {
      const startDistance = pinch.startDistance || distance;
      setPinch({ startDistance, scale: distance / startDistance });
    } else if (pinch.startDistance > 0) {
      void onPinch(pinch.scale);
      setPinch({ startDistance: 0, scale: 1 });
    }
  }

  return (
    <div
      style={{ position: "absolute", inset: 0, overflow: "hidden" }}
      onTouchMove={updatePinch}
      onTouchEnd={updatePinch}
    >
      <div
        ref={scrollerRef}
        role="document"
        aria-label={label}
        tabIndex={0}
        dir="ltr"
        style={{ height: "100%", overflow: "auto", touchAction: "pan-x pan-y", transform: `scale(${pinch.scale})` }}
        onScroll={(event) => handleScroll(event.currentTarget)}
      >
        <div
          style={{
            display: "grid",
            gap: PAGE_GAP,
            padding: PAGE_GAP,
            boxSizing: "border-box",
            width: `${100 * zoom}%`,
          }}
        >
          {Array.from({ length: pdf.numPages }, (_, index) => (
            <div
              key={index}
              style={{ aspectRatio, overflow: "hidden", background: "white", boxShadow: "0 1px 6px #0004" }}
            >
              {Math.abs(index + 1 - currentPageNumber) <= 1 && <PdfPage pdf={pdf} pageNumber={index + 1} zoom={zoom} />}
            </div>
          ))}
        </div>
      </div>
    </div>
  );
}
