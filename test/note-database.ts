import { z } from "zod";
import { createCollectionStore } from "@/store/collection-store";
import { openDatabase } from "@/store/persistence/database";
import { createMemoryKeyValueStore } from "./memory-key-value-store";

const noteSchema = z.object({ id: z.string(), text: z.string() });

/** A database over the Map `values` with one collection, whose record `id` is stored at `db/data/notes/<id>`. */
export async function openNoteDatabase(values, { beforeChange, migrations } = {}) {
  const database = await openDatabase(createMemoryKeyValueStore(values, beforeChange), migrations);
  return { database, noteStore: createCollectionStore(database, "notes", noteSchema) };
}

/** The text of each note, by id, that a new process would read. It leaves `values` unchanged. */
export async function readNoteTexts(values, migrations) {
  const { noteStore } = await openNoteDatabase(new Map(values), { migrations });
  return Object.fromEntries(noteStore.listRecords().map(({ id, text }) => [id, text]));
}

/** Runs `task` in a process that is killed after `changeCount` key changes. Resolves to true if it was killed. */
export function runUntilKilled(values, { changeCount, migrations }, task) {
  return new Promise((resolve, reject) => {
    let remainingCount = changeCount;
    const beforeChange = () => (remainingCount-- > 0 ? undefined : new Promise(() => resolve(true)));
    openNoteDatabase(values, { beforeChange, migrations })
      .then(task)
      .then(() => resolve(false), reject);
  });
}
