import { describe, expect, it } from "vitest";
import { openNoteDatabase, readNoteTexts, runUntilKilled } from "@/test/note-database";
import { listShards } from "./shards";

function createValues(overrides = {}) {
  return new Map(
    Object.entries({
      "db/data/format": '{"version":1}',
      "db/data/notes/a": '{"a":{"id":"a","text":"first"}}',
      "db/data/notes/b": '{"b":{"id":"b","text":"second"}}',
      ...overrides,
    }),
  );
}

async function readUnreadableCount(values) {
  const { database } = await openNoteDatabase(values);
  await database.flushChanges();
  return database.statusStore.getState().unreadableCount;
}

function flushChanges({ database }) {
  return database.flushChanges();
}

describe("a corrupt value", () => {
  it.each(['{"a":{"id":"a","te', "", "null", "[1]", "\0\0\0"])(
    "%j survives a later write of its key",
    async (value) => {
      const values = createValues({ "db/data/notes/a": value });
      const { database, noteStore } = await openNoteDatabase(values);

      noteStore.putRecords([{ id: "a", text: "new" }]);
      await database.flushChanges();

      expect(values.get("db/corrupt/0/db/data/notes/a")).toBe(value);
      expect(await readNoteTexts(values)).toEqual({ a: "new", b: "second" });
    },
  );

  it("is counted once across launches", async () => {
    const values = createValues({ "db/data/notes/a": "{" });
    expect([await readUnreadableCount(values), await readUnreadableCount(values)]).toEqual([1, 1]);
  });

  it("stays at its key and fails the launch if it cannot be moved", async () => {
    const values = createValues({ "db/data/notes/a": "{" });
    const beforeChange = () => Promise.reject(new Error("ENOSPC"));

    await expect(openNoteDatabase(values, { beforeChange })).rejects.toMatchObject({
      code: "storage.errors.writeFailed",
    });
    expect(values.get("db/data/notes/a")).toBe("{");
  });

  it.each([
    ["a truncated chunk", { "db/journal/commit": "1", "db/journal/0": '[["db/data/notes/a","a",nu' }],
    ["a chunk of another shape", { "db/journal/commit": "1", "db/journal/0": "[1]" }],
    ["a missing chunk", { "db/journal/commit": "2", "db/journal/0": '[["db/data/notes/a","a",null]]' }],
    ["an invalid count", { "db/journal/commit": "x", "db/journal/0": '[["db/data/notes/a","a",null]]' }],
  ])("in a journal with %s is reported and not replayed", async (_, journal) => {
    const values = createValues(journal);

    expect(await readUnreadableCount(values)).toBe(2);
    expect(await readNoteTexts(values)).toEqual({ a: "first", b: "second" });
  });
});

describe("a record that fails its schema", () => {
  const INVALID_NOTE = { "db/data/notes/a": '{"a":{"id":"a","text":7}}' };

  it("is quarantined exactly once, after a kill at any key change", async () => {
    for (let changeCount = 0, wasKilled = true; wasKilled; changeCount++) {
      const values = createValues(INVALID_NOTE);
      wasKilled = await runUntilKilled(values, { changeCount }, flushChanges);

      expect(await readUnreadableCount(values)).toBe(1);
      expect(values.get("db/data/quarantine/notes/a")).toBe('{"0/a":{"record":{"id":"a","text":7}}}');
      expect(await readNoteTexts(values)).toEqual({ b: "second" });
    }
  });

  it("does not replace an earlier quarantined record with the same id", async () => {
    const values = createValues(INVALID_NOTE);
    await readUnreadableCount(values);
    values.set("db/data/notes/a", '{"a":null}');

    expect(await readUnreadableCount(values)).toBe(2);
    expect(Object.keys(JSON.parse(values.get("db/data/quarantine/notes/a")))).toEqual(["0/a", "1/a"]);
  });
});

describe("migrations", () => {
  function createSuffixMigration(suffix) {
    return (shards) =>
      listShards(shards, "db/data/notes/").flatMap(([shardKey, shard]) =>
        Object.values(shard).map((note) => [shardKey, note.id, { ...note, text: note.text + suffix }]),
      );
  }
  const migrations = [createSuffixMigration(" v2"), createSuffixMigration(" v3")];

  it("start from the stored version", async () => {
    const values = createValues({ "db/data/format": '{"version":2}' });
    expect(await readNoteTexts(values, migrations)).toEqual({ a: "first v3", b: "second v3" });
  });

  it("apply once, after a committed journal, despite a kill at any key change", async () => {
    for (let changeCount = 0, wasKilled = true; wasKilled; changeCount++) {
      const values = createValues({
        "db/journal/0": '[["db/data/notes/a","a",{"id":"a","text":"journaled"}]]',
        "db/journal/commit": "1",
      });
      wasKilled = await runUntilKilled(values, { changeCount, migrations }, flushChanges);

      expect(await readNoteTexts(values, migrations)).toEqual({ a: "journaled v2 v3", b: "second v2 v3" });
    }
  });

  it("store the current version on a fresh installation", async () => {
    const values = new Map();
    await flushChanges(await openNoteDatabase(values, { migrations }));
    expect(values.get("db/data/format")).toBe('{"version":3}');
  });

  it("refuse a newer format and change none of its values", async () => {
    const newerValues = { "db/data/format": '{"version":2}', "db/data/notes/a": "another encoding" };
    const values = createValues(newerValues);

    await expect(openNoteDatabase(values)).rejects.toMatchObject({ code: "storage.errors.newerFormat" });
    expect(values).toEqual(createValues(newerValues));
  });
});
