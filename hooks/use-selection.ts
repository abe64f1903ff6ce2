import { xor } from "lodash-es";
import { useState } from "react";
import { getIds } from "@/utils/get-ids";

export interface Selection<Item> {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** In the order of `items`. */
  selectedItems: Item[];
  isAllSelected: boolean;
  startSelection: () => void;
  endSelection: () => void;
  toggleItem: (item: Item) => void;
  toggleAll: () => void;
}

export function useSelection<Item extends { id: string }>(
  items: readonly Item[],
  initialIds: readonly string[] | null = null,
): Selection<Item> {
  const [selectedIds, setSelectedIds] = useState(() => initialIds && new Set(initialIds));
  const selectedItems = items.filter((item) => selectedIds?.has(item.id));
  const isAllSelected = selectedItems.length === items.length;
  return {
    selectedIds,
    selectedItems,
    isAllSelected,
    startSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
    toggleItem: (item) => setSelectedIds((ids) => new Set(xor([...(ids ?? [])], [item.id]))),
    toggleAll: () => setSelectedIds(new Set(isAllSelected ? [] : getIds(items))),
  };
}
