/** Converts Arabic-Indic, Persian, Devanagari and full-width digits to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - 0x966));
}
