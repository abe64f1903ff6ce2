import { expect, it } from "vitest";
import { toDocumentRef } from "@/platform/file-system";
import { killAfterEachWrite } from "@/test/library-fixtures";
import { createFilledVault, listFilePaths, listVaultEntries } from "@/test/vault-fixtures";

it("deletes only the given entries", async () => {
  const { app, entries } = await createFilledVault(2);
  await app.vaultContents.deleteEntries([entries[0]]);
  expect(await listVaultEntries(app)).toEqual([entries[1]]);
  expect(await listFilePaths(app, "documents", "vault")).toHaveLength(2);
});

it("deletes nothing while locked", async () => {
  const { app, entries } = await createFilledVault(2);
  app.vaultLock.lockVault();
  await expect(app.vaultContents.deleteEntries(entries)).rejects.toMatchObject({ code: "vault.errors.locked" });
});

it("counts an unreadable record and lists the others", async () => {
  const { app, entries } = await createFilledVault(2);
  await app.device.fileSystem.writeFile(toDocumentRef(`vault/${entries[0].photo.id}.stored.json`), Uint8Array.of(123));
  expect(await app.vaultContents.listEntries()).toEqual({ entries: [entries[1]], unreadableCount: 1 });
});

it("removes the PIN in a reset only after all contents, wherever it is killed", async () => {
  await killAfterEachWrite({
    arrange: () => createFilledVault(2),
    act: ({ app }) => app.vaultContents.resetVault(),
    async verify({ app, wasKilled }) {
      const { hasPin, isEmpty } = await app.vaultLock.getStatus();
      expect({ hasPin, isEmpty, folders: app.folderStore.listRecords() }).toMatchObject(
        wasKilled ? { hasPin: true } : { hasPin: false, isEmpty: true, folders: [] },
      );
    },
  });
});
