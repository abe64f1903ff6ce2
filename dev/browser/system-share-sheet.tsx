import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import type { DeliveredFile } from "@/dev/fakes/device-host";
import { downloadFile } from "./disk-files";

/** Stands in for the system's share sheet, mail composer and print dialog. */
export function SystemShareSheet({ file, onClose }: { file: DeliveredFile; onClose: () => void }): ReactNode {
  return (
    <Sheet
      title={`System ${file.channel} sheet`}
      onClose={onClose}
      footer={<Button icon="download-outline" label="Download" onPress={() => downloadFile(file)} />}
    >
      <Card>
        <ListRow icon="document-outline" title={file.fileName} subtitle={file.subject && `Subject: ${file.subject}`} />
      </Card>
    </Sheet>
  );
}
