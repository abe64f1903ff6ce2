import { router } from "expo-router";
import { sortBy } from "lodash-es";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Pill, PillScroller } from "@/components/ui/pill";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { useAction } from "@/hooks/use-action";
import { useActiveSession } from "@/hooks/use-active-session";
import { useServices, useStores } from "@/lib/app-context";
import { showSheet } from "@/lib/overlays";
import { FOLDER_NAME_MAX_LENGTH } from "@/models/folder";
import { listUserFolders } from "@/services/folders/folder-queries";
import { validatePattern } from "@/services/naming/name-pattern";
import { PatternField } from "./pattern-field";

function StartSessionSheet({ initialFolderId, onClose }: { initialFolderId?: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { folderService, sessionService } = useServices();
  const { folderStore, settingsStore } = useStores();
  const activeSession = useActiveSession();
  const folders = sortBy(listUserFolders(useStore(folderStore)), (folder) => folder.id !== initialFolderId);
  const [folderId, setFolderId] = useState(initialFolderId);
  const [newFolderName, setNewFolderName] = useState("");
  const [pattern, setPattern] = useState(() => settingsStore.getState().defaultPattern);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameError = folderId ? null : folderService.validateFolderName(newFolderName);
  const folderName = folders.find((folder) => folder.id === folderId)?.name ?? newFolderName.trim();

  const startSession = useAction(() => {
    setHasSubmitted(true);
    if (!nameError && !validatePattern(pattern)) {
      sessionService.startSession(folderId ?? folderService.createFolder(newFolderName).id, pattern);
      onClose();
      router.navigate("/camera");
    }
  });

  return (
    <Sheet
      title={t("sessions.start")}
      onClose={onClose}
      footer={<Button icon="camera" label={t("sessions.openCamera")} onPress={startSession.run} />}
    >
      {activeSession && <Banner message={t("sessions.replacesActive")} />}
      {folders.length > 0 && (
        <PillScroller role="radiogroup" aria-label={t("sessions.tokens.folder")}>
          <Pill
            role="radio"
            icon="add"
            label={t("folders.new")}
            isSelected={!folderId}
            onPress={() => setFolderId(undefined)}
          />
          {folders.map(({ id, name }) => (
            <Pill key={id} role="radio" label={name} isSelected={id === folderId} onPress={() => setFolderId(id)} />
          ))}
        </PillScroller>
      )}
      {!folderId && (
        <TextField
          label={t("folders.name")}
          placeholder={t("folders.nameHint")}
          value={newFolderName}
          limit={{ maxLength: FOLDER_NAME_MAX_LENGTH }}
          error={hasSubmitted || newFolderName ? nameError : null}
          returnKeyType="go"
          onChangeText={setNewFolderName}
          onSubmitEditing={() => startSession.run()}
        />
      )}
      <PatternField
        pattern={pattern}
        exampleValues={{
          folderName: folderName || t("sessions.tokens.folder"),
          sequenceNumber: sessionService.getNextSequenceNumber(folderId ?? ""),
        }}
        onChange={setPattern}
      />
    </Sheet>
  );
}

export function showStartSessionSheet(folderId?: string): void {
  void showSheet((close) => <StartSessionSheet initialFolderId={folderId} onClose={close} />);
}
