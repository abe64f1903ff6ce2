import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { useStores } from "@/lib/app-context";
import type { Photo } from "@/models/photo";
import type { RecordMap } from "@/store/collection-store";

/**
 * A covered screen catches up when it regains the focus, so that each shot or copy does not render every screen in the
 * stack. It still follows removals, because iOS's swipe back shows it before it has the focus.
 */
export function usePhotos(): RecordMap<Photo> {
  const { photoStore } = useStores();
  const isFocused = useIsFocused();

  function subscribeToChanges(onChange: () => void): () => void {
    return photoStore.subscribe((photos, previousPhotos) => {
      if (isFocused || photos.size < previousPhotos.size) {
        onChange();
      }
    });
  }

  return useSyncExternalStore(subscribeToChanges, photoStore.getState);
}
