import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/ui/sheet";
import { type Action, useAction } from "@/hooks/use-action";
import { useJobRunner } from "@/hooks/use-job-runner";
import { useVaultLockStatus } from "@/hooks/use-vault-lock-status";
import { usePlatform, useServices } from "@/lib/app-context";
import { describeSkippedItems } from "@/lib/error-messages";
import { confirmAction, showDialog, showSheet } from "@/lib/overlays";
import { NewPinPad } from "./new-pin-pad";

function joinParagraphs(paragraphs: (string | false)[]): string {
  return paragraphs.filter(Boolean).join("\n\n");
}

/** With `folderId`, the folder moves too. */
export function useMoveToVault(onComplete?: () => void): Action<[photoIds: string[], folderId?: string]> {
  const { t } = useTranslation();
  const { retainsDeletedAssets } = usePlatform().photoLibrary;
  const { vaultLock, vaultMoveIn } = useServices();
  const { refetch: refetchStatus } = useVaultLockStatus();
  const runJob = useJobRunner();

  async function ensurePin(): Promise<boolean> {
    if ((await vaultLock.getStatus()).hasPin) {
      return true;
    }
    const pin = await showSheet<string>((close) => (
      <Sheet title={t("features.vault.name")} onClose={close}>
        <NewPinPad onSubmit={close} />
      </Sheet>
    ));
    if (pin) {
      await vaultLock.createPin(pin, t("vault.unlock"));
      await refetchStatus();
    }
    return pin !== undefined;
  }

  async function confirmMove(photoIds: string[]): Promise<boolean> {
    const { photoCount, hasRelatedPhotos, hasLivePhotos, pdfNames } = await vaultMoveIn.previewMove(photoIds);
    return confirmAction({
      title: t("vault.moveInTitle", { count: photoCount }),
      message: joinParagraphs([
        t("vault.moveInMessage"),
        hasRelatedPhotos && t("vault.relatedPhotos"),
        hasLivePhotos && t("vault.livePhotos"),
        pdfNames.length > 0 && t("vault.shownInPdfs"),
      ]),
      details: pdfNames.map((title) => ({ title })),
      confirmLabel: t("vault.moveIn"),
    });
  }

  return useAction(async (photoIds: string[], folderId?: string) => {
    if (!(await ensurePin()) || !(await confirmMove(photoIds))) {
      return;
    }
    const { succeededCount, skippedItems, hasPrivateCopies } = await runJob(t("vault.movingIn"), (options) =>
      vaultMoveIn.movePhotosIn(photoIds, { ...options, folderId }),
    );
    if (succeededCount > 0) {
      onComplete?.();
    }
    await showDialog({
      title: skippedItems.length > 0 ? t("vault.notHiddenTitle", { count: skippedItems.length }) : t("vault.movedIn"),
      message: joinParagraphs([
        succeededCount > 0 && retainsDeletedAssets && t("vault.recentlyDeleted"),
        hasPrivateCopies && t("vault.privateCopies"),
      ]),
      details: describeSkippedItems(skippedItems),
    });
  });
}
