import fc from "fast-check";
import { isNull, omitBy, range } from "lodash-es";
import { describe, expect, it } from "vitest";
import { openNoteDatabase, readNoteTexts, runUntilKilled } from "@/test/note-database";

/** Applies one transaction. A null text deletes its note. */
function changeNotes(noteStore, textsById) {
  for (const [id, text] of Object.entries(textsById)) {
    if (text === null) {
      noteStore.deleteRecords([id]);
    } else {
      noteStore.putRecords([{ id, text }]);
    }
  }
}

function mergeTexts(...textsById) {
  return omitBy(Object.assign({}, ...textsById), isNull);
}

const transactionArbitrary = fc.dictionary(fc.constantFrom("a", "b", "c", "d"), fc.option(fc.string()), { minKeys: 1 });

describe("a process kill", () => {
  it("leaves all or none of a transaction, after any key change", async () => {
    const before = { a: "old", b: "old" };
    const transaction = { a: "new", b: null, c: "x".repeat(150_000), d: "y".repeat(150_000) };
    const after = mergeTexts(before, transaction);
    const initialValues = new Map();
    const initial = await openNoteDatabase(initialValues);
    changeNotes(initial.noteStore, before);
    await initial.database.flushChanges();

    for (let changeCount = 0, wasKilled = true; wasKilled; changeCount++) {
      const values = new Map(initialValues);
      wasKilled = await runUntilKilled(values, { changeCount }, ({ database, noteStore }) => {
        changeNotes(noteStore, transaction);
        return database.flushChanges();
      });
      expect(wasKilled ? [before, after] : [after]).toContainEqual(await readNoteTexts(values));
    }
  });

  it("stays atomic when the recovery is killed too", async () => {
    const launchArbitrary = fc.record({ transaction: transactionArbitrary, changeCount: fc.nat(14) });
    await fc.assert(
      fc.asyncProperty(fc.array(launchArbitrary, { minLength: 4 }), async (launches) => {
        const values = new Map();
        for (const { transaction, changeCount } of launches) {
          const before = await readNoteTexts(values);
          const after = mergeTexts(before, transaction);
          const wasKilled = await runUntilKilled(values, { changeCount }, ({ database, noteStore }) => {
            changeNotes(noteStore, transaction);
            return database.flushChanges();
          });
          expect(wasKilled ? [before, after] : [after]).toContainEqual(await readNoteTexts(values));
        }
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe("a failed write", () => {
  async function openFailingDatabase(shouldFail) {
    const values = new Map();
    function beforeChange(key, value) {
      if (shouldFail(value)) {
        throw new Error(`Changing ${key} failed`);
      }
    }
    return { values, ...(await openNoteDatabase(values, { beforeChange })) };
  }

  it("is reported until a retry stores the change", async () => {
    let isFailing = true;
    const { values, database, noteStore } = await openFailingDatabase(() => isFailing);
    changeNotes(noteStore, { a: "kept" });
    await expect(database.flushChanges()).rejects.toMatchObject({ code: "storage.errors.writeFailed" });
    expect(database.statusStore.getState().hasWriteFailed).toBe(true);

    isFailing = false;
    await database.flushChanges();

    expect(database.statusStore.getState().hasWriteFailed).toBe(false);
    expect(await readNoteTexts(values)).toEqual({ a: "kept" });
  });

  it("stops blocking other changes once the rejected record is replaced", async () => {
    const { values, database, noteStore } = await openFailingDatabase((value) => value?.length > 1000);
    changeNotes(noteStore, { a: "x".repeat(1001), b: "other" });
    await expect(database.flushChanges()).rejects.toThrow();

    changeNotes(noteStore, { a: "short" });
    await database.flushChanges();

    expect(await readNoteTexts(values)).toEqual({ a: "short", b: "other" });
  });

  it("leaves the state after a whole transaction that is no older than the last flushed one", async () => {
    const failuresArbitrary = fc.uniqueArray(fc.nat(40));
    await fc.assert(
      fc.asyncProperty(fc.array(transactionArbitrary), failuresArbitrary, async (transactions, failingIndexes) => {
        let changeIndex = 0;
        const { values, database, noteStore } = await openFailingDatabase(() => failingIndexes.includes(changeIndex++));
        let validStates = [{}];
        for (const transaction of transactions) {
          const nextState = mergeTexts(validStates.at(-1), transaction);
          changeNotes(noteStore, transaction);
          const [{ status }] = await Promise.allSettled([database.flushChanges()]);
          validStates = status === "fulfilled" ? [nextState] : [...validStates, nextState];
          expect(validStates).toContainEqual(await readNoteTexts(values));
        }
      }),
      { seed: 2, numRuns: 200 },
    );
  });
});

describe("the written keys", () => {
  async function recordKeyChanges(transaction) {
    const keyChanges = [];
    const beforeChange = (key, value) => keyChanges.push({ key, length: value?.length ?? 0 });
    const values = new Map();
    const { database, noteStore } = await openNoteDatabase(values, { beforeChange });
    changeNotes(noteStore, { a: "old", b: "old" });
    await database.flushChanges();
    keyChanges.length = 0;
    changeNotes(noteStore, transaction);
    await database.flushChanges();
    return { keyChanges, values };
  }

  it("are only the dirty shard for a change of one record", async () => {
    const { keyChanges } = await recordKeyChanges({ a: "new" });
    expect(keyChanges.map(({ key }) => key)).toEqual(["db/data/notes/a"]);
  });

  it("split a large journal into bounded chunks", async () => {
    const { keyChanges } = await recordKeyChanges(Object.fromEntries(range(30).map((id) => [id, "x".repeat(50_000)])));
    expect(Math.max(...keyChanges.map(({ length }) => length))).toBeLessThan(210_000);
  });

  it("include no journal or empty shard afterwards", async () => {
    const { values } = await recordKeyChanges({ a: null, b: "new" });
    expect([...values.keys()].sort()).toEqual(["db/data/format", "db/data/notes/b"]);
  });
});
