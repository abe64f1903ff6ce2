import { stampRequestSchema, type StampResponse } from "@/models/stamp-api";
import type { Cryptography } from "@/platform/cryptography";
import { STAMP_TIMEOUT_MS, StampHttpError, type StampService } from "@/platform/stamp-service";
import { sleep } from "@/utils/time-slicing";
import type { Controls } from "./controls";

const LOCAL_CHAIN_ID = 31_337;

/** Confirms a stamp at the first poll. Its proofs are on no chain. */
export function createFakeStampService(controls: Controls, cryptography: Cryptography): StampService {
  async function sendResponse(isRequestValid: boolean, response: StampResponse): Promise<StampResponse> {
    const { stampMode, isOnline } = controls.getState();
    if (!isOnline || stampMode === "offline") {
      throw new Error("The fake stamp server is unreachable");
    }
    if (stampMode === "refuse" || !isRequestValid) {
      throw new StampHttpError(400);
    }
    if (stampMode === "delay") {
      await sleep(2 * STAMP_TIMEOUT_MS);
    }
    return response;
  }

  return {
    async submit(sha256, takenAt, location) {
      const request = { sha256, takenAt, lat: null, lon: null, ...location };
      const txRef = await cryptography.computeSha256(new TextEncoder().encode(JSON.stringify(request)));
      return sendResponse(stampRequestSchema.safeParse(request).success, { txRef, status: "pending" });
    },
    status: (txRef) =>
      sendResponse(/^[0-9a-f]{64}$/.test(txRef), {
        txRef,
        status: "confirmed",
        chainId: LOCAL_CHAIN_ID,
        txHash: `0x${txRef}`,
        proof: { salt: `0x${txRef}`, path: [] },
      }),
  };
}
