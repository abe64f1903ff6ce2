import { format } from "date-fns";
import { AppError } from "@/models/app-error";
import { countCharacters, truncateCharacters } from "@/utils/text";
import { normalizeName, PHOTO_NAME_MAX_LENGTH, replaceForbiddenCharacters, validatePhotoName } from "./photo-names";

export const PATTERN_TOKENS = ["folder", "date", "time", "seq"] as const;

/** CJK keyboards type full-width braces and letters. */
const TOKEN_PATTERN = /[{｛]\s*([A-Za-zＡ-Ｚａ-ｚ]+)\s*[}｝]/g;

export interface PatternValues {
  folderName: string;
  date: Date;
  sequenceNumber: number;
}

function replaceTokens(pattern: string, { folderName, date, sequenceNumber }: PatternValues): string {
  const replacements = new Map([
    ["folder", replaceForbiddenCharacters(folderName)],
    ["date", format(date, "yyyy-MM-dd")],
    ["time", format(date, "HH-mm-ss")],
    ["seq", String(sequenceNumber).padStart(3, "0")],
  ]);
  return normalizeName(
    normalizeName(pattern).replace(
      TOKEN_PATTERN,
      (match, token: string) => replacements.get(token.normalize("NFKC").toLowerCase()) ?? match,
    ),
  );
}

/** A result over the length limit loses the end of the folder name, never the sequence number. */
export function expandPattern(pattern: string, values: PatternValues): string {
  const name = replaceTokens(pattern, values);
  const folderNameLength = countCharacters(values.folderName);
  if (countCharacters(name) <= PHOTO_NAME_MAX_LENGTH || folderNameLength <= 1) {
    return name;
  }
  return expandPattern(pattern, { ...values, folderName: truncateCharacters(values.folderName, folderNameLength - 1) });
}

export function validatePattern(pattern: string): AppError | null {
  const name = replaceTokens(pattern, { folderName: "x", date: new Date(0), sequenceNumber: 99_999 });
  const unknownToken = /[{｛][^{}｛｝]*[}｝]?|[}｝]/.exec(name)?.[0];
  if (unknownToken) {
    return new AppError("names.errors.unknownToken", `pattern contains the unknown token ${unknownToken}`, {
      values: { token: unknownToken },
    });
  }
  return validatePhotoName(name);
}
