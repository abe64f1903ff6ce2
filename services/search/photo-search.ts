import { chunk, deburr } from "lodash-es";
import type { Photo } from "@/models/photo";
import { sortPhotosByTime } from "@/services/photos/photo-queries";
import type { RecordMap } from "@/store/collection-store";
import { normalizeDigits } from "@/utils/digits";
import { getIds } from "@/utils/get-ids";
import { memoizeByReference } from "@/utils/memoize-by-reference";
import { foldCase, removeInvisibleCharacters } from "@/utils/text";
import { createTimeSlicer } from "@/utils/time-slicing";

/** Arabic vowel signs, tatweel and joiners. Devanagari and kana marks change the word, so they stay. */
const IGNORED_CHARACTERS = /[\u064b-\u065f]|\u0670|\u0640|\u200c|\u200d/g;
const TERM_SEPARATORS = /[\s,;"،؛、]+/;
const PRINTABLE_ASCII = /^[ -~\n]*$/;
const PREPARATION_BATCH_SIZE = 100;

type SearchIndex = readonly { photo: Photo; text: string }[];

function normalizeSearchText(text: string): string {
  if (PRINTABLE_ASCII.test(text)) {
    return text.toLowerCase();
  }
  const unaccentedText = deburr(foldCase(removeInvisibleCharacters(text).normalize("NFKD")));
  return normalizeDigits(unaccentedText)
    .replace(IGNORED_CHARACTERS, "")
    .replace(/[‐‒–—−]/g, "-")
    .replace(/[‘’]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replaceAll("ى", "ي")
    .replaceAll("ة", "ه")
    .normalize("NFC");
}

const getSearchText = memoizeByReference((photo: Photo) =>
  normalizeSearchText([photo.displayName, photo.description, photo.caption, ...photo.tags].join("\n")),
);

/** Newest first. */
export const buildSearchIndex = memoizeByReference((photos: RecordMap<Photo>): SearchIndex =>
  sortPhotosByTime([...photos.values()])
    .reverse()
    .map((photo) => ({ photo, text: getSearchText(photo) })),
);

/** Fills the caches of buildSearchIndex in time slices, so that a large library does not block the screen. */
export async function prepareSearchIndex(photos: RecordMap<Photo>): Promise<void> {
  const yieldIfSliceElapsed = createTimeSlicer();
  for (const batch of chunk([...photos.values()], PREPARATION_BATCH_SIZE)) {
    await yieldIfSliceElapsed();
    batch.forEach(getSearchText);
  }
  buildSearchIndex(photos);
}

/** Every word of `query` must occur in the photo's text or in its folder's name. */
export function searchPhotos(
  index: SearchIndex,
  folders: readonly { id: string; name: string }[],
  query: string,
): Photo[] {
  const terms = normalizeSearchText(query).split(TERM_SEPARATORS).filter(Boolean);
  let matches = terms.length > 0 ? index : [];
  for (const term of terms) {
    const folderIds = new Set(getIds(folders.filter(({ name }) => normalizeSearchText(name).includes(term))));
    matches = matches.filter(({ photo, text }) => folderIds.has(photo.folderId) || text.includes(term));
  }
  return matches.map(({ photo }) => photo);
}
