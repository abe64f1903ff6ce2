import { hash } from "node:crypto";
import { expect, vi } from "vitest";
import { stampResponseSchema } from "@/models/stamp-api";

export const WAIT_OPTIONS = { timeout: 45_000, interval: 50 };

export function buildStampRequest(photoContent = "photo") {
  return {
    sha256: hash("sha256", photoContent),
    takenAt: "2026-05-04T09:30:15.25+02:00",
    lat: 48.20849,
    lon: 16.37208,
  };
}

export function postStamp(serverUrl, request) {
  return fetch(`${serverUrl}/stamps`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(request),
  });
}

export async function submitStamp(serverUrl, request) {
  const response = await postStamp(serverUrl, request);
  return stampResponseSchema.parse(await response.json());
}

export async function getStamp(serverUrl, txRef) {
  const response = await fetch(`${serverUrl}/stamps/${txRef}`);
  return stampResponseSchema.parse(await response.json());
}

export function waitUntilConfirmed(serverUrl, txRef) {
  return vi.waitFor(async () => {
    const stamp = await getStamp(serverUrl, txRef);
    expect(stamp.status).toBe("confirmed");
    return stamp;
  }, WAIT_OPTIONS);
}
