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

/** Upper-casing first maps "ß" to "ss" and the dotless "ı" to "i", which toLowerCase() alone does not. */
export function foldCase(text: string): string {
  return text.toUpperCase().toLowerCase().replaceAll("ς", "σ");
}

/** Keeps a reference number or a pair of coordinates in order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
