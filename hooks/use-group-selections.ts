import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { xor } from "lodash-es";
import { useState } from "react";
import { useStore } from "zustand";
import { useStores } from "@/lib/app-context";
import type { Photo } from "@/models/photo";
import { findBurstGroups } from "@/services/duplicates/burst-groups";
import { collectReportPhotoIds, getDefaultSelection } from "@/services/duplicates/default-selection";
import { findDuplicateGroups } from "@/services/duplicates/duplicate-groups";
import type { GroupSelection } from "@/services/duplicates/duplicate-remover";
import type { PhotoGroup } from "@/services/duplicates/photo-group";
import { isScanned } from "@/services/duplicates/photo-scanner";
import type { RecordMap } from "@/store/collection-store";
import { memoizeByReference } from "@/utils/memoize-by-reference";

export type GroupKind = "duplicates" | "bursts";

export interface EditableSelection extends GroupSelection, PhotoGroup {
  groupId: string;
}

export interface GroupSelections {
  kind: GroupKind;
  groupsQuery: UseQueryResult;
  selections: EditableSelection[];
  reportPhotoIds: ReadonlySet<string>;
  unscannedCount: number;
  setKeeper: (selection: EditableSelection, keeper: Photo) => void;
  togglePhoto: (selection: EditableSelection, photo: Photo) => void;
  /** Grouping is too slow to follow each change of the store, so a scan or a deletion calls this once. */
  regroupPhotos: () => Promise<void>;
}

const GROUP_FINDERS = {
  duplicates: memoizeByReference((photos: RecordMap<Photo>) => findDuplicateGroups([...photos.values()])),
  bursts: memoizeByReference(async (photos: RecordMap<Photo>) => findBurstGroups([...photos.values()])),
};

async function findGroups(
  kind: GroupKind,
  photos: RecordMap<Photo>,
): Promise<{ groups: PhotoGroup[]; unscannedCount: number }> {
  return {
    groups: await GROUP_FINDERS[kind](photos),
    unscannedCount: [...photos.values()].filter((photo) => !isScanned(photo)).length,
  };
}

export function useGroupSelections(kind: GroupKind): GroupSelections {
  const { photoStore, reportStore, revisionStore } = useStores();
  const groupsQuery = useQuery({
    queryKey: ["photo-groups", kind],
    queryFn: () => findGroups(kind, photoStore.getState()),
    gcTime: 0,
    refetchOnWindowFocus: false,
    // Selections compare photos by reference.
    structuralSharing: false,
  });
  const { groups = [], unscannedCount = 0 } = groupsQuery.data ?? {};
  const [editsByGroupId, setEditsByGroupId] = useState<Record<string, GroupSelection>>({});
  const reportPhotoIds = collectReportPhotoIds(useStore(reportStore), useStore(revisionStore));

  function selectDefaults(group: PhotoGroup, keeper: Photo, includesSimilar: boolean): GroupSelection {
    return { keeper, selectedPhotos: getDefaultSelection(group.photos, keeper, reportPhotoIds, { includesSimilar }) };
  }

  function editSelection({ groupId }: EditableSelection, edit: GroupSelection): void {
    setEditsByGroupId({ ...editsByGroupId, [groupId]: edit });
  }

  return {
    kind,
    reportPhotoIds,
    selections: groups.map((group) => ({
      ...group,
      groupId: group.keeper.id,
      ...(editsByGroupId[group.keeper.id] ?? selectDefaults(group, group.keeper, false)),
    })),
    unscannedCount,
    groupsQuery,
    // Choosing the best frame of a burst selects the other frames.
    setKeeper: (selection, keeper) => editSelection(selection, selectDefaults(selection, keeper, kind === "bursts")),
    togglePhoto: (selection, photo) =>
      editSelection(selection, { keeper: selection.keeper, selectedPhotos: xor(selection.selectedPhotos, [photo]) }),
    async regroupPhotos() {
      await groupsQuery.refetch();
      setEditsByGroupId({});
    },
  };
}
