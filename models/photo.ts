import { z } from "zod";

export const PHOTO_TEXT_LIMITS = { description: 2000, notes: 2000, caption: 500, tag: 64, tagCount: 100 };

export const IMAGE_FORMATS = {
  jpeg: { extension: "jpg", mimeType: "image/jpeg", label: "JPEG" },
  heic: { extension: "heic", mimeType: "image/heic", label: "HEIC" },
  png: { extension: "png", mimeType: "image/png", label: "PNG" },
  webp: { extension: "webp", mimeType: "image/webp", label: "WebP" },
  gif: { extension: "gif", mimeType: "image/gif", label: "GIF" },
  avif: { extension: "avif", mimeType: "image/avif", label: "AVIF" },
};

export const photoSchema = z.object({
  id: z.string(),
  /** A library asset id, or a path relative to the documents directory when `storage` is "private". */
  assetUri: z.string(),
  storage: z.enum(["library", "private"]),
  format: z.enum(["jpeg", "heic", "png", "webp", "gif", "avif"]),
  folderId: z.string(),
  displayName: z.string(),
  originalName: z.string(),
  /** ISO local time, with its UTC offset where the file records one. Null when the file has no capture time. */
  takenAt: z.string().nullable(),
  addedAt: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  /** As displayed, after the EXIF orientation is applied. */
  width: z.number(),
  height: z.number(),
  bytes: z.number(),
  description: z.string(),
  notes: z.string(),
  tags: z.array(z.string()),
  caption: z.string(),
  phash: z.string().nullable(),
  sha256: z.string().nullable(),
  burstId: z.string().nullable(),
  metadataEmbedded: z.boolean(),
  stampId: z.string().nullable(),
  /** The photo of which this one is a copy or an earlier version. */
  sourcePhotoId: z.string().nullable(),
});

export type Photo = z.infer<typeof photoSchema>;
export type ImageFormat = Photo["format"];

/** False for the formats in which transparency is common. */
export function isOpaqueFormat(format: ImageFormat): boolean {
  return format === "jpeg" || format === "heic";
}

const PHOTO_DEFAULTS = {
  takenAt: null,
  lat: null,
  lon: null,
  description: "",
  notes: "",
  tags: [],
  caption: "",
  phash: null,
  sha256: null,
  burstId: null,
  metadataEmbedded: false,
  stampId: null,
  sourcePhotoId: null,
} satisfies Partial<Photo>;

export type NewPhoto = Omit<Photo, keyof typeof PHOTO_DEFAULTS | "addedAt"> & Partial<Photo>;

export function createPhotoRecord(fields: NewPhoto, addedAt: string): Photo {
  return { ...PHOTO_DEFAULTS, addedAt, ...fields };
}
