import { range } from "lodash-es";
import { z } from "zod";
import type { KeyValuePair, KeyValueStore } from "@/platform/key-value-store";
import { KEY_PREFIX, type RecordChange } from "./shards";

export const JOURNAL_KEY_PREFIX = `${KEY_PREFIX}journal/`;
/** Holds the chunk count. The journal is valid only while this key exists. */
const COMMIT_KEY = `${JOURNAL_KEY_PREFIX}commit`;
const CHUNK_LENGTH = 200_000;

const chunkCountSchema = z.coerce.number().int().positive();
const chunkSchema = z.array(z.tuple([z.string(), z.string(), z.unknown()]));

function serializeChunks(changes: RecordChange[]): KeyValuePair[] {
  const chunks: string[][] = [];
  let chunkLength = Infinity;
  for (const change of changes) {
    const serializedChange = JSON.stringify(change);
    if (chunkLength + serializedChange.length > CHUNK_LENGTH) {
      chunks.push([]);
      chunkLength = 0;
    }
    chunks.at(-1)?.push(serializedChange);
    chunkLength += serializedChange.length;
  }
  return chunks.map((chunk, index) => [`${JOURNAL_KEY_PREFIX}${index}`, `[${chunk.join(",")}]`]);
}

/** Returns the keys that it wrote. */
export async function writeJournal(keyValueStore: KeyValueStore, changes: RecordChange[]): Promise<string[]> {
  const chunks = serializeChunks(changes);
  await keyValueStore.writeEntries(chunks);
  await keyValueStore.writeEntries([[COMMIT_KEY, String(chunks.length)]]);
  return chunks.map(([key]) => key);
}

export async function deleteJournal(keyValueStore: KeyValueStore, chunkKeys: string[]): Promise<void> {
  await keyValueStore.deleteEntries([COMMIT_KEY]);
  await keyValueStore.deleteEntries(chunkKeys);
}

/** Returns the changes of a committed journal. Throws if a value is missing or corrupt. */
export function parseJournal(storedValues: ReadonlyMap<string, string>): RecordChange[] {
  if (!storedValues.has(COMMIT_KEY)) {
    return [];
  }
  return range(chunkCountSchema.parse(storedValues.get(COMMIT_KEY))).flatMap((index) =>
    chunkSchema.parse(JSON.parse(storedValues.get(`${JOURNAL_KEY_PREFIX}${index}`) ?? "")),
  );
}
