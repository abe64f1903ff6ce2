import { expect } from "vitest";
import { toCacheRef, toDocumentRef } from "@/platform/file-system";
import { test } from "./subject";

const FILE = toDocumentRef("reports/2026/report.pdf");
const OTHER_FILE = toCacheRef("copies/report.pdf");
const BYTES = Uint8Array.of(1, 2, 3, 4, 5);

test("a write creates the parent directories and replaces earlier contents", async ({ subject: { fileSystem } }) => {
  await fileSystem.writeFile(FILE, new Uint8Array(100));
  await fileSystem.writeFile(FILE, BYTES);
  expect(await fileSystem.readFile(FILE)).toEqual(BYTES);
  expect(await fileSystem.getFileInfo(FILE)).toEqual({ bytes: 5, modifiedAt: expect.any(Number) });
});

test("appendFile creates the file and writes only the bytes of each view", async ({ subject: { fileSystem } }) => {
  await fileSystem.appendFile(FILE, BYTES.subarray(3));
  await fileSystem.appendFile(FILE, BYTES.subarray(1, 2));
  expect(await fileSystem.readFile(FILE)).toEqual(Uint8Array.of(4, 5, 2));
});

test("readFileRange stops at the end of the file", async ({ subject: { fileSystem } }) => {
  await fileSystem.writeFile(FILE, BYTES);
  expect(await fileSystem.readFileRange(FILE, 1, 2)).toEqual(Uint8Array.of(2, 3));
  expect(await fileSystem.readFileRange(FILE, 3, 10)).toEqual(Uint8Array.of(4, 5));
});

test("a missing file has no info, fails to read and is safe to delete", async ({ subject: { fileSystem } }) => {
  expect(await fileSystem.getFileInfo(FILE)).toBeNull();
  await expect(fileSystem.readFile(FILE)).rejects.toThrow();
  await expect(fileSystem.deleteFile(FILE)).resolves.toBeUndefined();
});

test("listDirectory tells files from directories", async ({ subject: { fileSystem } }) => {
  await fileSystem.writeFile(OTHER_FILE, BYTES);
  expect(await fileSystem.listDirectory(toCacheRef(""))).toEqual([{ name: "copies", isDirectory: true }]);
  expect(await fileSystem.listDirectory(toCacheRef("copies"))).toEqual([{ name: "report.pdf", isDirectory: false }]);
});

test("a missing directory lists as empty", async ({ subject: { fileSystem } }) => {
  expect(await fileSystem.listDirectory(toCacheRef("missing"))).toEqual([]);
});

test.for(["Roof A_001.jpg", "100% #2 %20.jpg", "[old] O'Neil, Jr.jpg", "سقف 屋根 🏠.jpg"])(
  "the name %s is stored as it is",
  async (name, { subject: { fileSystem } }) => {
    await fileSystem.writeFile(toCacheRef(`copies/${name}`), BYTES);
    expect(await fileSystem.listDirectory(toCacheRef("copies"))).toEqual([{ name, isDirectory: false }]);
  },
);

test("copyFile keeps the source", async ({ subject: { fileSystem } }) => {
  await fileSystem.writeFile(FILE, BYTES);
  await fileSystem.copyFile(FILE, OTHER_FILE);
  expect(await fileSystem.readFile(FILE)).toEqual(BYTES);
  expect(await fileSystem.readFile(OTHER_FILE)).toEqual(BYTES);
});

test("moveFile removes the source", async ({ subject: { fileSystem } }) => {
  await fileSystem.writeFile(OTHER_FILE, BYTES);
  await fileSystem.moveFile(OTHER_FILE, FILE);
  expect(await fileSystem.getFileInfo(OTHER_FILE)).toBeNull();
  expect(await fileSystem.readFile(FILE)).toEqual(BYTES);
});

test.for(["copyFile", "moveFile"])("%s never overwrites", async (method, { subject: { fileSystem } }) => {
  await fileSystem.writeFile(FILE, BYTES);
  await fileSystem.writeFile(OTHER_FILE, Uint8Array.of(9));
  await expect(fileSystem[method](OTHER_FILE, FILE)).rejects.toThrow();
  expect(await fileSystem.readFile(FILE)).toEqual(BYTES);
});

test("deleteEmptyDirectory deletes a directory only once it is empty", async ({ subject: { fileSystem } }) => {
  await fileSystem.writeFile(OTHER_FILE, BYTES);
  await fileSystem.deleteEmptyDirectory(toCacheRef("copies"));
  expect(await fileSystem.readFile(OTHER_FILE)).toEqual(BYTES);
  await fileSystem.deleteFile(OTHER_FILE);
  await fileSystem.deleteEmptyDirectory(toCacheRef("copies"));
  expect(await fileSystem.listDirectory(toCacheRef(""))).toEqual([]);
});

test("the free space is part of the total", async ({ subject: { fileSystem } }) => {
  const { freeBytes, totalBytes } = await fileSystem.getDiskSpace();
  expect(freeBytes).toBeGreaterThan(0);
  expect(freeBytes).toBeLessThan(totalBytes);
});
