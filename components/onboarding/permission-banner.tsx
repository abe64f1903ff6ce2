import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/banner";
import { usePermission } from "@/hooks/use-permission";

const ACTION_LABEL_KEYS = {
  undetermined: "permissions.allow",
  limited: "permissions.chooseMore",
  denied: "permissions.openSettings",
} as const;

/** Explains what does not work without the permission. It renders nothing once access is full. */
export function PermissionBanner({ kind }: { kind: "photoLibrary" | "camera" }): ReactNode {
  const { t } = useTranslation();
  const { status, extendAccess } = usePermission(kind);
  if (!status || status === "granted") {
    return null;
  }
  return (
    <Banner
      icon={kind === "camera" ? "camera-outline" : "images-outline"}
      message={status === "limited" ? t("permissions.limited") : t(`permissions.missing.${kind}`)}
      actions={[{ label: t(ACTION_LABEL_KEYS[status]), onPress: extendAccess.run }]}
    />
  );
}
