export interface Cryptography {
  /** A random version 4 UUID. */
  createUuid(): string;
  /** Lower-case hexadecimal. It blocks on a phone, so hash one file at a time. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}
