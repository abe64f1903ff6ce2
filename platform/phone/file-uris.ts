import { Directory, File, Paths } from "expo-file-system";
import { type FileRef, toCacheRef } from "@/platform/file-system";
import type { ImageSource } from "@/platform/photo-library";

/** Both end with a slash. They change only between launches. */
const ROOT_URIS = { cache: Paths.cache.uri, documents: Paths.document.uri };

/**
 * Android detects a MIME type only if the URI's last segment matches /^[\w.()%-]+$/, and its photo library rejects
 * a file without one. Expo's own encoding leaves characters such as "&" and "+" as they are.
 */
function encodePathSegment(segment: string): string {
  return encodeURIComponent(segment).replace(/[!'*~]/g, (character) => `%${character.charCodeAt(0).toString(16)}`);
}

export function toFileUri({ root, path }: FileRef): string {
  return ROOT_URIS[root] + path.split("/").map(encodePathSegment).join("/");
}

export function toExpoFile(file: FileRef): File {
  return new File(toFileUri(file));
}

export function toExpoDirectory(directory: FileRef): Directory {
  return new Directory(toFileUri(directory));
}

/** An asset id is a URI too: `ph://` on iOS and `content://` on Android. */
export function toImageUri(source: ImageSource): string {
  return source.root === "library" ? source.assetId : toFileUri(source);
}

/** A module's output is `<cache>/<module directory>/<name>`. Modules spell the cache's own URI in different ways. */
export function parseModuleOutputUri(uri: string): FileRef {
  return toCacheRef(decodeURIComponent(uri.split("/").slice(-2).join("/")));
}
