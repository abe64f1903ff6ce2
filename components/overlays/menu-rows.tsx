import type { ReactNode } from "react";
import { LockBadge } from "@/components/tiers/lock-badge";
import { RowGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import type { MenuItem } from "@/lib/overlays";

export function MenuRows({
  items,
  onBeforePress,
}: {
  items: readonly MenuItem[];
  onBeforePress?: () => void;
}): ReactNode {
  return (
    <RowGroup>
      {items.map(({ label, icon, feature, isDestructive, onPress }, index) => (
        <ListRow
          key={index}
          title={label}
          icon={icon}
          isDestructive={isDestructive}
          trailing={feature && <LockBadge feature={feature} />}
          onPress={() => {
            onBeforePress?.();
            onPress();
          }}
        />
      ))}
    </RowGroup>
  );
}
