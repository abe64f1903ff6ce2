import { type StampResponse, stampResponseSchema } from "@/models/stamp-api";
import { STAMP_TIMEOUT_MS, StampHttpError, type StampService } from "@/platform/stamp-service";

export function createHttpStampService(baseUrl: string): StampService {
  const stampsUrl = `${baseUrl.replace(/\/+$/, "")}/stamps`;

  async function sendRequest(url: string, init?: RequestInit): Promise<StampResponse> {
    const response = await fetch(url, { ...init, signal: AbortSignal.timeout(STAMP_TIMEOUT_MS) });
    if (!response.ok) {
      throw new StampHttpError(response.status, 1000 * Number(response.headers.get("Retry-After")) || 0);
    }
    return stampResponseSchema.parse(await response.json());
  }

  return {
    submit(sha256, takenAt, location) {
      const body = JSON.stringify({ sha256, takenAt, lat: location?.lat ?? null, lon: location?.lon ?? null });
      return sendRequest(stampsUrl, { method: "POST", headers: { "Content-Type": "application/json" }, body });
    },
    status: (txRef) => sendRequest(`${stampsUrl}/${encodeURIComponent(txRef)}`),
  };
}
