import { AppError } from "@/models/app-error";
import { IMAGE_FORMATS, type ImageFormat, type Photo } from "@/models/photo";
import { type FileRef, toDocumentRef } from "@/platform/file-system";
import type { Availability, ImageSource } from "@/platform/photo-library";

export function getPhotoSource(photo: Pick<Photo, "storage" | "assetUri">): ImageSource {
  return photo.storage === "library" ? { root: "library", assetId: photo.assetUri } : toDocumentRef(photo.assetUri);
}

export function getPrivatePhotoFile(photoId: string, format: ImageFormat): FileRef {
  return toDocumentRef(`photos/${photoId}.${IMAGE_FORMATS[format].extension}`);
}

export function validateAvailability(availability: Availability): AppError | null {
  return availability === "available"
    ? null
    : new AppError(`photos.errors.${availability}`, `availability is ${availability}`);
}
