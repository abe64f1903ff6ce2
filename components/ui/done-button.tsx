import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { goBack } from "@/lib/navigation";
import { Button } from "./button";

/** Closes a screen whose changes are already saved. */
export function DoneButton(): ReactNode {
  const { t } = useTranslation();
  return <Button label={t("common.done")} onPress={goBack} />;
}
