export function encodeUint16(value: number): Uint8Array {
  return Uint8Array.of(value >>> 8, value);
}

export function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}
