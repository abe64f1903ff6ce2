import { uniqBy } from "lodash-es";
import { AppError } from "@/models/app-error";
import { type Photo, PHOTO_TEXT_LIMITS } from "@/models/photo";
import { getNameKey, normalizeName, validatePhotoName } from "@/services/naming/photo-names";
import { validateText } from "@/services/naming/text-limits";

export type PhotoDetails = Pick<Photo, "displayName" | "caption" | "description" | "notes" | "tags">;

/** Appends the tags in `text`, which Latin, Arabic or CJK commas or semicolons separate, and drops repeats. */
export function appendTags(tags: readonly string[], text: string): string[] {
  const typedTags = text.split(/[,;،؛，；、\n]/).map(normalizeName);
  return uniqBy([...tags, ...typedTags.filter(Boolean)], getNameKey);
}

function validateTags(tags: readonly string[]): AppError | null {
  const { tag: maxLength, tagCount: maxCount } = PHOTO_TEXT_LIMITS;
  if (tags.length > maxCount) {
    return new AppError("photos.errors.tooManyTags", `tags has ${tags.length} entries, more than ${maxCount}`, {
      values: { max: maxCount },
    });
  }
  return tags.map((tag) => validateText(tag, { maxLength })).find(Boolean) ?? null;
}

export function validatePhotoDetails(details: PhotoDetails): Record<keyof PhotoDetails, AppError | null> {
  return {
    displayName: validatePhotoName(details.displayName),
    caption: validateText(details.caption, { maxLength: PHOTO_TEXT_LIMITS.caption }),
    description: validateText(details.description, { maxLength: PHOTO_TEXT_LIMITS.description }),
    notes: validateText(details.notes, { maxLength: PHOTO_TEXT_LIMITS.notes }),
    tags: validateTags(details.tags),
  };
}
