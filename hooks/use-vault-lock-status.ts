import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "@/lib/app-context";
import type { VaultLockStatus } from "@/services/vault/vault-lock";

const LOCKOUT_POLL_INTERVAL_MS = 1000;

export function useVaultLockStatus(): UseQueryResult<VaultLockStatus> {
  const { vaultLock } = useServices();
  return useQuery({
    queryKey: ["vault-lock"],
    queryFn: vaultLock.getStatus,
    refetchInterval: (query) => (query.state.data?.lockoutMinutes ? LOCKOUT_POLL_INTERVAL_MS : false),
  });
}
