import { AppError } from "@/models/app-error";
import { foldCase, truncateCharacters } from "@/utils/text";
import { validateText } from "./text-limits";

export const PHOTO_NAME_MAX_LENGTH = 120;

const FORBIDDEN_CHARACTERS = /[/\\:*?"<>|]/g;
/** Control characters, and the zero-width space and bidirectional marks that pasted text carries. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;

export function normalizeName(name: string): string {
  return name.replace(/\s+/g, " ").replace(INVISIBLE_CHARACTERS, "").normalize("NFC").trim();
}

/** Two names conflict when their keys are equal. */
export function getNameKey(name: string): string {
  return foldCase(normalizeName(name));
}

export function replaceForbiddenCharacters(text: string): string {
  return text.replace(FORBIDDEN_CHARACTERS, "-");
}

export function validateNameLength(name: string, maxLength: number): AppError | null {
  const normalizedName = normalizeName(name);
  return normalizedName
    ? validateText(normalizedName, { maxLength })
    : new AppError("names.errors.blank", "name is blank");
}

export function validatePhotoName(name: string): AppError | null {
  if (replaceForbiddenCharacters(name) !== name) {
    return new AppError("names.errors.forbiddenCharacter", `name "${name}" contains a forbidden character`);
  }
  return validateNameLength(name, PHOTO_NAME_MAX_LENGTH);
}

/** Returns a function that makes each name unique, among `existingNames` and its own results, with `_2`, `_3`... */
export function createNameAllocator(existingNames: readonly string[]): (name: string) => string {
  const usedKeys = new Set(existingNames.map(getNameKey));
  const lastSuffixByName = new Map<string, number>();

  return function allocateName(name) {
    const baseName = truncateCharacters(normalizeName(name), PHOTO_NAME_MAX_LENGTH);
    let suffixNumber = lastSuffixByName.get(baseName) ?? 1;
    let candidate = baseName;
    while (usedKeys.has(getNameKey(candidate))) {
      const suffix = `_${++suffixNumber}`;
      candidate = truncateCharacters(baseName, PHOTO_NAME_MAX_LENGTH - suffix.length) + suffix;
    }
    lastSuffixByName.set(baseName, suffixNumber);
    usedKeys.add(getNameKey(candidate));
    return candidate;
  };
}
