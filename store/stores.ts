import { type BusinessProfile, businessProfileSchema, EMPTY_BUSINESS_PROFILE } from "@/models/business-profile";
import { type CacheState, cacheStateSchema, DEFAULT_CACHE_STATE } from "@/models/cache";
import { DEFAULT_ENTITLEMENT_STATE, type EntitlementState, entitlementStateSchema } from "@/models/entitlement";
import { type Folder, folderSchema } from "@/models/folder";
import { type Photo, photoSchema } from "@/models/photo";
import { type Report, type ReportRevision, reportRevisionSchema, reportSchema } from "@/models/report";
import {
  DEFAULT_REPORT_PREFERENCES,
  type ReportPreferences,
  reportPreferencesSchema,
} from "@/models/report-preferences";
import { type PendingCapture, pendingCaptureSchema, type Session, sessionSchema } from "@/models/session";
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from "@/models/settings";
import { type Stamp, stampSchema } from "@/models/stamp";
import { DEFAULT_WATERMARK_PRESET, type WatermarkPreset, watermarkPresetSchema } from "@/models/watermark";
import type { KeyValueStore } from "@/platform/key-value-store";
import { type CollectionStore, createCollectionStore } from "./collection-store";
import { type Database, openDatabase } from "./persistence/database";
import { createValueStore, type ValueStore } from "./value-store";

export interface Stores {
  database: Database;
  folderStore: CollectionStore<Folder>;
  photoStore: CollectionStore<Photo>;
  sessionStore: CollectionStore<Session>;
  pendingCaptureStore: CollectionStore<PendingCapture>;
  reportStore: CollectionStore<Report>;
  revisionStore: CollectionStore<ReportRevision>;
  reportPreferencesStore: ValueStore<ReportPreferences>;
  businessProfileStore: ValueStore<BusinessProfile>;
  entitlementStore: ValueStore<EntitlementState>;
  cacheStore: ValueStore<CacheState>;
  stampStore: CollectionStore<Stamp>;
  watermarkPresetStore: ValueStore<WatermarkPreset>;
  settingsStore: ValueStore<Settings>;
}

/** The names and shard counts are part of the storage format. */
export async function openStores(keyValueStore: KeyValueStore): Promise<Stores> {
  const database = await openDatabase(keyValueStore);
  return {
    database,
    folderStore: createCollectionStore(database, "folders", folderSchema, 16),
    photoStore: createCollectionStore(database, "photos", photoSchema, 256),
    sessionStore: createCollectionStore(database, "sessions", sessionSchema, 16),
    pendingCaptureStore: createCollectionStore(database, "pending-captures", pendingCaptureSchema, 16),
    reportStore: createCollectionStore(database, "reports", reportSchema),
    revisionStore: createCollectionStore(database, "report-revisions", reportRevisionSchema),
    reportPreferencesStore: createValueStore(
      database,
      "report-preferences",
      reportPreferencesSchema,
      DEFAULT_REPORT_PREFERENCES,
    ),
    businessProfileStore: createValueStore(database, "business-profile", businessProfileSchema, EMPTY_BUSINESS_PROFILE),
    entitlementStore: createValueStore(database, "entitlement", entitlementStateSchema, DEFAULT_ENTITLEMENT_STATE),
    cacheStore: createValueStore(database, "cache", cacheStateSchema, DEFAULT_CACHE_STATE),
    stampStore: createCollectionStore(database, "stamps", stampSchema, 256),
    watermarkPresetStore: createValueStore(
      database,
      "watermark-preset",
      watermarkPresetSchema,
      DEFAULT_WATERMARK_PRESET,
    ),
    settingsStore: createValueStore(database, "settings", settingsSchema, DEFAULT_SETTINGS),
  };
}
