/** Counts code points, so that a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateCharacters(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join("");
}

/** Truncates on a code point boundary, so that the UTF-8 encoding has at most `maxBytes`. */
export function truncateUtf8(text: string, maxBytes: number): string {
  const bytes = new TextEncoder().encode(text);
  let end = maxBytes;
  // Continuation bytes have the form 10xxxxxx.
  while (((bytes[end] ?? 0) & 0xc0) === 0x80) {
    end--;
  }
  return new TextDecoder().decode(bytes.subarray(0, end));
}

/** The round trip maps "ẞ" and "ß" to "ss", and Turkish "İ" and "ı" to "i", which toLowerCase() alone does not. */
export function foldCase(text: string): string {
  return text.toLowerCase().toUpperCase().toLowerCase().replaceAll("ς", "σ").replaceAll("i\u0307", "i");
}

/** Removes the soft hyphens, zero-width spaces, byte order marks and bidirectional marks that pasted text carries. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, "");
}

/** Keeps a reference number or a pair of coordinates in order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
