import { noop } from "lodash-es";
import { useEffect } from "react";
import { useServices } from "@/lib/app-context";
import type { Report } from "@/models/report";

/** Lets the screen's transition and its thumbnails finish first. */
const START_DELAY_MS = 600;

/** Shrinks the report's photos in the background while the user types. */
export function usePhotoPreparation({ id, photoOrder, options: { quality } }: Report): void {
  const { reportGenerator } = useServices();
  useEffect(() => {
    const abortController = new AbortController();
    // Generate meets any failure again and reports it.
    const timer = setTimeout(
      () => reportGenerator.preparePhotos(id, { signal: abortController.signal }).catch(noop),
      START_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      abortController.abort();
    };
  }, [reportGenerator, id, photoOrder, quality]);
}
