import { max } from "lodash-es";
import { throwIfError } from "@/models/app-error";
import type { Session } from "@/models/session";
import type { Platform } from "@/platform/platform";
import { validatePattern } from "@/services/naming/name-pattern";
import type { RecordMap } from "@/store/collection-store";
import type { Stores } from "@/store/stores";

export interface SessionService {
  getActiveSession(): Session | undefined;
  /** The number at which a new session in the folder starts. */
  getNextSequenceNumber(folderId: string): number;
  /** Ends the active session, if any. */
  startSession(folderId: string, pattern: string): Session;
  endSession(): void;
}

export function findActiveSession(sessions: RecordMap<Session>): Session | undefined {
  return [...sessions.values()].find((session) => session.status === "active");
}

export function createSessionService({
  clock,
  cryptography,
  sessionStore,
}: Pick<Platform, "clock" | "cryptography"> & Pick<Stores, "sessionStore">): SessionService {
  function getActiveSession(): Session | undefined {
    return findActiveSession(sessionStore.getState());
  }

  function getNextSequenceNumber(folderId: string): number {
    const folderSessions = sessionStore.listRecords().filter((session) => session.folderId === folderId);
    return max(folderSessions.map((session) => session.nextSeq)) ?? 1;
  }

  function endSession(): void {
    const session = getActiveSession();
    if (session) {
      sessionStore.updateRecord(session.id, {
        status: "ended",
        endedAt: new Date(clock.getCurrentTime()).toISOString(),
      });
    }
  }

  return {
    getActiveSession,
    getNextSequenceNumber,
    endSession,
    startSession(folderId, pattern) {
      throwIfError(validatePattern(pattern));
      endSession();
      const session: Session = {
        id: cryptography.createUuid(),
        folderId,
        pattern,
        nextSeq: getNextSequenceNumber(folderId),
        status: "active",
        startedAt: new Date(clock.getCurrentTime()).toISOString(),
        endedAt: null,
        photoCount: 0,
      };
      sessionStore.putRecords([session]);
      return session;
    },
  };
}
