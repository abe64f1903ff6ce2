import { hash, randomBytes } from "node:crypto";
import type { Hex } from "viem";
import type { StampRequest } from "@/models/stamp-api";

export interface StampLeaf {
  submissionDigest: Hex;
  /** Stops anyone who has a copy of the photo from recognising its leaf in a root or in another stamp's path. */
  salt: Hex;
}

/** For an array of strings, numbers and nulls, `JSON.stringify` gives the canonical JSON of RFC 8785. */
export function computeSubmissionDigest({ sha256, takenAt, lat, lon }: StampRequest): Hex {
  return `0x${hash("sha256", JSON.stringify([sha256, takenAt, lat, lon]))}`;
}

export function createStampLeaf(request: StampRequest): StampLeaf {
  return { submissionDigest: computeSubmissionDigest(request), salt: `0x${randomBytes(32).toString("hex")}` };
}
