import { AppError } from "@/models/app-error";
import { IMAGE_FORMATS } from "@/models/photo";
import { toDocumentRef } from "@/platform/file-system";
import type { Platform } from "@/platform/platform";
import type { ImageRenderer } from "@/services/imaging/image-renderer";
import { readPickedImage } from "@/services/import/picked-image";
import type { TempFileService } from "@/services/temp-files/temp-file-service";
import type { Stores } from "@/store/stores";

export interface LogoService {
  /** Each `pick` method opens the picker and does nothing if the user cancels. */
  pickBusinessLogo(): Promise<void>;
  removeBusinessLogo(): Promise<void>;
  pickWatermarkLogo(): Promise<void>;
}

interface Dependencies
  extends
    Pick<Platform, "cryptography" | "fileSystem" | "photoPicker">,
    Pick<Stores, "businessProfileStore" | "database" | "watermarkPresetStore"> {
  imageRenderer: ImageRenderer;
  tempFileService: TempFileService;
}

export function createLogoService({
  cryptography,
  fileSystem,
  photoPicker,
  businessProfileStore,
  database,
  watermarkPresetStore,
  imageRenderer,
  tempFileService,
}: Dependencies): LogoService {
  /** Returns the path of a bounded copy in the documents directory. */
  function importLogo(format: "jpeg" | "png", maxEdge: number): Promise<string | null> {
    return tempFileService.runWithLease(async (lease) => {
      lease.retainModuleOutput("photoPicker");
      const [image] = await photoPicker.pickImages({ allowMultiple: false });
      if (!image) {
        return null;
      }
      const { metadata } = await readPickedImage(fileSystem, image);
      const bounds = { width: maxEdge, height: maxEdge };
      const { bytes } = await imageRenderer
        .renderImage(image.file, metadata, { bounds, quality: 0.92, format })
        .catch((cause: unknown) => {
          throw cause instanceof AppError
            ? cause
            : new AppError("photos.errors.damaged", "Decoding the logo failed", { cause });
        });
      const path = `logos/${cryptography.createUuid()}.${IMAGE_FORMATS[format].extension}`;
      await fileSystem.writeFile(toDocumentRef(path), bytes);
      await fileSystem.deleteFile(image.file);
      return path;
    });
  }

  async function deleteReplacedLogo(path: string | null): Promise<void> {
    await database.flushChanges();
    if (path) {
      await fileSystem.deleteFile(toDocumentRef(path));
    }
  }

  async function setBusinessLogo(logoPath: string | null): Promise<void> {
    const previousPath = businessProfileStore.getState().logoPath;
    businessProfileStore.updateState({ logoPath });
    await deleteReplacedLogo(previousPath);
  }

  return {
    async pickBusinessLogo() {
      const logoPath = await importLogo("jpeg", 800);
      if (logoPath) {
        await setBusinessLogo(logoPath);
      }
    },
    removeBusinessLogo: () => setBusinessLogo(null),
    async pickWatermarkLogo() {
      const logoUri = await importLogo("png", 2048);
      if (logoUri) {
        const previousPath = watermarkPresetStore.getState().logoUri;
        watermarkPresetStore.updateState({ logoUri });
        await deleteReplacedLogo(previousPath);
      }
    },
  };
}
