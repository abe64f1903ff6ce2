import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import type { Controls } from "@/dev/fakes/controls";
import type { FakePhotoLibrary } from "@/dev/fakes/fake-photo-library";
import type { AppDependencies } from "@/lib/app-context";
import { formatCaptureTime } from "@/services/imaging/capture-time";
import { readImageMetadata } from "@/services/imaging/image-metadata";
import { writeCaptureMetadata } from "@/services/metadata/jpeg/write-capture-metadata";
import { renderSceneJpeg, type Scene } from "./render-scene";

type SamplePhoto = Pick<Scene, "name" | "seed"> &
  Partial<Scene> & { displayName: string; caption?: string; minute: number };

const SAMPLE_POSITION = { lat: 39.7392, lon: -104.9903 };

const SAMPLE_JOBS: Record<string, SamplePhoto[]> = {
  "Unit 4B move-out": [
    { name: "kitchen", seed: 1, minute: 0, displayName: "Kitchen" },
    { name: "window", seed: 6, minute: 4, displayName: "Bedroom window" },
    { name: "ceiling", seed: 7, minute: 9, displayName: "Hall ceiling" },
    { name: "ceiling", seed: 7, minute: 9.01, displayName: "Hall ceiling retake" },
    { name: "kitchen", seed: 1, minute: 0, displayName: "Kitchen small", width: 800, height: 600 },
  ],
  "18 Alder Court roof": [
    {
      name: "house",
      seed: 3,
      minute: 0,
      displayName: "Front elevation",
      caption: "Front elevation. Laminated shingle roof, about twelve years old.",
    },
    {
      name: "shingles",
      seed: 1,
      minute: 6,
      displayName: "North slope",
      caption: "North slope test square: five hail strikes with granule loss.",
    },
    {
      name: "gutter",
      seed: 2,
      minute: 11,
      displayName: "North gutter",
      caption: "Dents along the full run of the aluminum gutter.",
    },
    {
      name: "shingles",
      seed: 8,
      minute: 17,
      displayName: "West slope",
      caption: "West slope: the mat is fractured at each marked strike.",
    },
    {
      name: "window",
      seed: 3,
      minute: 25,
      displayName: "West window",
      caption: "Cracked upper pane on the west wall.",
      width: 1200,
      height: 1600,
    },
    {
      name: "ceiling",
      seed: 2,
      minute: 34,
      displayName: "Bedroom ceiling",
      caption: "Water stain below the north slope, dry at the time of the visit.",
    },
  ],
};

/** Skips a job whose folder already exists. */
export async function loadSampleJobs(
  { platform, services, stores }: AppDependencies,
  photoLibrary: FakePhotoLibrary,
  controls: Controls,
): Promise<void> {
  controls.setState({ photoLibraryPermission: "granted", cameraPermission: "granted" });
  const newJobs = Object.entries(SAMPLE_JOBS).filter(
    ([folderName]) => !services.folderService.validateFolderName(folderName),
  );

  for (const [jobIndex, [folderName, photos]] of newJobs.entries()) {
    const folder = services.folderService.createFolder(folderName);
    const startTime = new Date(
      platform.clock.getCurrentTime() - (newJobs.length - jobIndex) * millisecondsInDay,
    ).setHours(9, 40, 0, 0);
    for (const { displayName, caption = "", minute, ...scene } of photos) {
      const takenAt = formatCaptureTime(startTime + minute * millisecondsInMinute);
      const bytes = writeCaptureMetadata(await renderSceneJpeg({ width: 1600, height: 1200, ...scene }), {
        takenAt,
        ...SAMPLE_POSITION,
      });
      const originalName = `${displayName}.jpg`;
      const assetUri = await photoLibrary.addAsset(originalName, bytes);
      services.photoService.addPhotos(folder.id, [
        {
          ...readImageMetadata(bytes),
          id: crypto.randomUUID(),
          storage: "library",
          assetUri,
          displayName,
          originalName,
          caption,
        },
      ]);
    }
  }
  await stores.database.flushChanges();
}
