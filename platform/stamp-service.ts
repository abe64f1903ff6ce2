import type { StampResponse } from "@/models/stamp-api";

export const STAMP_TIMEOUT_MS = 10_000;

/** The server answered with an error status. Any other rejection is a network failure. */
export class StampHttpError extends Error {
  readonly statusCode: number;
  readonly retryAfterMs: number;

  constructor(statusCode: number, retryAfterMs = 0) {
    super(`The stamp server answered with status ${statusCode}`);
    this.statusCode = statusCode;
    this.retryAfterMs = retryAfterMs;
  }
}

export interface StampService {
  /** Idempotent: the same arguments return the same `txRef`. */
  submit(hash: string, time: string | null, location: { lat: number; lon: number } | null): Promise<StampResponse>;
  status(txRef: string): Promise<StampResponse>;
}
