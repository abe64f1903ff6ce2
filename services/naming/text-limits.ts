import { AppError } from "@/models/app-error";
import { countCharacters } from "@/utils/text";

export interface TextLimit {
  maxLength: number;
  maxLineCount?: number;
}

/** Gives pasted text the form of typed text: composed characters, "\n" line breaks and no outer white space. */
export function normalizeText(text: string): string {
  return text
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, "\n")
    .normalize("NFC")
    .trim();
}

export function validateText(text: string, { maxLength, maxLineCount = Infinity }: TextLimit): AppError | null {
  const normalizedText = normalizeText(text);
  const length = countCharacters(normalizedText);
  if (length > maxLength) {
    return new AppError("names.errors.tooLong", `text has ${length} characters, more than ${maxLength}`, {
      values: { max: maxLength },
    });
  }
  const lineCount = normalizedText.split("\n").length;
  if (lineCount > maxLineCount) {
    return new AppError("names.errors.tooManyLines", `text has ${lineCount} lines, more than ${maxLineCount}`, {
      values: { max: maxLineCount },
    });
  }
  return null;
}
