import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAppDependencies } from "@/lib/app-context";
import type { PermissionKind, PermissionStatus } from "@/platform/permissions";
import { type Action, useAction } from "./use-action";
import { AVAILABILITY_QUERY_KEY } from "./use-photo-availability";

/** `status` is undefined while it loads. `extendAccess` takes whichever step that status allows. */
export function usePermission(kind: PermissionKind): { status: PermissionStatus | undefined; extendAccess: Action } {
  const { platform, queryClient } = useAppDependencies();
  const { permissions } = platform;
  const { data: status } = useQuery({ queryKey: ["permission", kind], queryFn: () => permissions.getPermission(kind) });

  useEffect(() => {
    if (status === "limited") {
      return permissions.subscribeToLimitedLibrary(
        () => void queryClient.invalidateQueries({ queryKey: [AVAILABILITY_QUERY_KEY] }),
      );
    }
  }, [permissions, queryClient, status]);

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
