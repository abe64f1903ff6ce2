import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import type { Selection } from "@/hooks/use-selection";
import type { Photo } from "@/models/photo";

export function SelectAllButton({
  selection,
}: {
  selection: Pick<Selection<Photo>, "isAllSelected" | "toggleAll">;
}): ReactNode {
  const { t } = useTranslation();
  const label = selection.isAllSelected ? t("common.selectNone") : t("common.selectAll");
  return <Button variant="plain" isCompact label={label} className="max-w-1/2" onPress={selection.toggleAll} />;
}
