import { useQuery } from "@tanstack/react-query";
import { useAppDependencies } from "@/lib/app-context";
import type { PermissionKind, PermissionStatus } from "@/platform/permissions";
import { type Action, useAction } from "./use-action";

/** `status` is undefined while it loads. `extendAccess` takes whichever step that status allows. */
export function usePermission(kind: PermissionKind): { status: PermissionStatus | undefined; extendAccess: Action } {
  const { platform, queryClient } = useAppDependencies();
  const { permissions } = platform;
  const { data: status } = useQuery({ queryKey: ["permission", kind], queryFn: () => permissions.getPermission(kind) });

  const extendAccess = useAction(async () => {
    if (status === "denied") {
      await permissions.openSystemSettings();
    } else if (status === "limited") {
      await permissions.openLimitedLibraryPicker();
    } else {
      await permissions.requestPermission(kind);
    }
    await queryClient.invalidateQueries();
  });

  return { status, extendAccess };
}
