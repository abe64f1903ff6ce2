import type { Platform } from "@/platform/platform";
import type { Stores } from "@/store/stores";
import { type BatchRenamer, createBatchRenamer } from "./batch-rename/batch-renamer";
import { type CacheCleaner, createCacheCleaner } from "./cache/cache-cleaner";
import { createCacheDirectory } from "./cache/cache-directory";
import { type CoreServices, createCoreServices } from "./core-services";
import { createDuplicateRemover, type DuplicateRemover } from "./duplicates/duplicate-remover";
import { createPhotoScanner, type PhotoScanner } from "./duplicates/photo-scanner";
import { createFolderService, type FolderService } from "./folders/folder-service";
import { createImportService, type ImportService } from "./import/import-service";
import { createLogoService, type LogoService } from "./logos/logo-service";
import { createMetadataEmbedder, type MetadataEmbedder } from "./metadata/metadata-embedder";
import { createReportServices, type ReportServices } from "./reports/report-services";
import { createCapturePublisher } from "./sessions/capture-publisher";
import { type CaptureService, createCaptureService } from "./sessions/capture-service";
import { createShareOptimizer, type ShareOptimizer } from "./sharing/share-optimizer";
import { createPhotoStamper, type PhotoStamper } from "./stamps/photo-stamper";
import { createStampQueue, type StampQueue } from "./stamps/stamp-queue";
import { createStorageReporter, type StorageReporter } from "./storage/storage-reporter";
import { createPurchaseService, type PurchaseService } from "./tiers/purchase-service";
import { createVaultServices, type VaultServices } from "./vault/vault-services";
import { createWatermarkService, type WatermarkService } from "./watermark/watermark-service";

export interface Services extends CoreServices, ReportServices, VaultServices {
  batchRenamer: BatchRenamer;
  cacheCleaner: CacheCleaner;
  captureService: CaptureService;
  duplicateRemover: DuplicateRemover;
  folderService: FolderService;
  importService: ImportService;
  logoService: LogoService;
  metadataEmbedder: MetadataEmbedder;
  photoScanner: PhotoScanner;
  photoStamper: PhotoStamper;
  purchaseService: PurchaseService;
  shareOptimizer: ShareOptimizer;
  stampQueue: StampQueue;
  storageReporter: StorageReporter;
  watermarkService: WatermarkService;
}

export function createServices(platform: Platform, stores: Stores): Services {
  const coreServices = createCoreServices({ ...platform, ...stores });
  const dependencies = { ...platform, ...stores, ...coreServices };
  const stampQueue = createStampQueue(dependencies);
  // Deliberately not `dependencies`: the cleaner must not be able to reach a photo, a PDF or the vault.
  const cacheCleaner = createCacheCleaner({
    cacheDirectory: createCacheDirectory(platform),
    cacheStore: stores.cacheStore,
    clock: platform.clock,
    isLeased: coreServices.tempFileService.isLeased,
  });

  return {
    ...coreServices,
    ...createReportServices(dependencies),
    ...createVaultServices(dependencies),
    batchRenamer: createBatchRenamer(dependencies),
    cacheCleaner,
    captureService: createCaptureService({ ...dependencies, capturePublisher: createCapturePublisher(dependencies) }),
    duplicateRemover: createDuplicateRemover(dependencies),
    folderService: createFolderService(dependencies),
    importService: createImportService(dependencies),
    logoService: createLogoService(dependencies),
    metadataEmbedder: createMetadataEmbedder(dependencies),
    photoScanner: createPhotoScanner(dependencies),
    photoStamper: createPhotoStamper({ ...dependencies, stampQueue }),
    purchaseService: createPurchaseService(dependencies),
    shareOptimizer: createShareOptimizer(dependencies),
    stampQueue,
    storageReporter: createStorageReporter({ ...dependencies, cacheCleaner }),
    watermarkService: createWatermarkService(dependencies),
  };
}
