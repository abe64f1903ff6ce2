import { webcrypto } from "node:crypto";

export { randomUUID } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };

export async function digest(algorithm, data) {
  // The declared type allows an ArrayBuffer, but the native function does not.
  if (!ArrayBuffer.isView(data)) {
    throw new TypeError("data must be a typed array");
  }
  return webcrypto.subtle.digest(algorithm, data);
}
