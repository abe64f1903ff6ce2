import { useStore } from "zustand";
import { useStores } from "@/lib/app-context";
import type { Session } from "@/models/session";
import { findActiveSession } from "@/services/sessions/session-service";

export function useActiveSession(): Session | undefined {
  return useStore(useStores().sessionStore, findActiveSession);
}
