import type { StampResponse } from "@/models/stamp-api";

export interface StampService {
  submit(hash: string, time: string | null, location: { lat: number; lon: number } | null): Promise<StampResponse>;
  status(txRef: string): Promise<StampResponse>;
}
