import { hash } from "node:crypto";
import type { Hex } from "viem";
import type { StampRequest } from "@/models/stamp-api";

/** For an array of strings, numbers and nulls, `JSON.stringify` gives the canonical JSON of RFC 8785. */
export function computeSubmissionDigest({ sha256, takenAt, lat, lon }: StampRequest): Hex {
  return `0x${hash("sha256", JSON.stringify([sha256, takenAt, lat, lon]))}`;
}
