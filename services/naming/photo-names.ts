import { AppError } from "@/models/app-error";
import { foldCase, removeInvisibleCharacters, truncateCharacters } from "@/utils/text";
import { validateText } from "./text-limits";

export const PHOTO_NAME_MAX_LENGTH = 120;

const FORBIDDEN_CHARACTERS = /[/\\:*?"<>|]/g;
/** Joiners shape Persian text and emoji, so they stay in a name, but alone they show nothing. */
const BLANK_NAME = /^(?: |\u200c|\u200d)*$/;

export function normalizeName(name: string): string {
  return removeInvisibleCharacters(name)
    .replace(/[\s\p{Cc}]+/gu, " ")
    .normalize("NFC")
    .trim();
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
  return BLANK_NAME.test(normalizedName)
    ? new AppError("names.errors.blank", "name is blank")
    : validateText(normalizedName, { maxLength });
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
    const baseName = truncateCharacters(normalizeName(name), PHOTO_NAME_MAX_LENGTH).trimEnd();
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
