import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LockBadge } from "@/components/tiers/lock-badge";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useVaultLockStatus } from "@/hooks/use-vault-lock-status";

export function VaultRow(): ReactNode {
  const { t } = useTranslation();
  const { data: status } = useVaultLockStatus();
  return (
    <Card>
      <ListRow
        hasChevron
        icon="lock-closed-outline"
        title={t("features.vault.name")}
        trailing={status?.hasPin === false && <LockBadge feature="vault" />}
        onPress={() => router.navigate("/vault")}
      />
    </Card>
  );
}
