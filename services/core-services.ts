import type { Platform } from "@/platform/platform";
import type { Stores } from "@/store/stores";
import { createImageRenderer, type ImageRenderer } from "./imaging/image-renderer";
import { createPhotoDeletionService, type PhotoDeletionService } from "./photos/photo-deletion-service";
import { createPhotoFileService, type PhotoFileService } from "./photos/photo-file-service";
import { createPhotoService, type PhotoService } from "./photos/photo-service";
import { createSessionService, type SessionService } from "./sessions/session-service";
import { createTempFileService, type TempFileService } from "./temp-files/temp-file-service";
import { createEntitlementService, type EntitlementService } from "./tiers/entitlement-service";

/** The services on which the features build. */
export interface CoreServices {
  entitlementService: EntitlementService;
  imageRenderer: ImageRenderer;
  photoDeletionService: PhotoDeletionService;
  photoFileService: PhotoFileService;
  photoService: PhotoService;
  sessionService: SessionService;
  tempFileService: TempFileService;
}

export function createCoreServices(dependencies: Platform & Stores): CoreServices {
  const entitlementService = createEntitlementService(dependencies);
  const tempFileService = createTempFileService(dependencies);
  const imageRenderer = createImageRenderer({ ...dependencies, tempFileService });
  const photoFileService = createPhotoFileService({ ...dependencies, imageRenderer, tempFileService });
  return {
    entitlementService,
    imageRenderer,
    photoDeletionService: createPhotoDeletionService({ ...dependencies, photoFileService, tempFileService }),
    photoFileService,
    photoService: createPhotoService({ ...dependencies, entitlementService }),
    sessionService: createSessionService(dependencies),
    tempFileService,
  };
}
