import type { Photo } from "@/models/photo";
import { sortPhotosByTime } from "@/services/photos/photo-queries";
import { getHammingDistance, parseHash, type PerceptualHash } from "./hash-index";
import { createPhotoGroups, type PhotoGroup } from "./photo-group";

const MAX_FRAME_INTERVAL_MS = 1500;
const MAX_FRAME_DISTANCE = 10;

/** A node of a union-find forest, in which each tree is one burst. */
interface Frame {
  time: number;
  hash: PerceptualHash;
  parent: Frame | null;
}

function findRoot(frame: Frame): Frame {
  let root = frame;
  while (root.parent) {
    root = root.parent;
  }
  return root;
}

/** Links every two frames that are close in time and alike, even where an unlike photo was taken between them. */
function linkFrames(framesInTimeOrder: Iterable<Frame>): void {
  let recentFrames: Frame[] = [];
  for (const frame of framesInTimeOrder) {
    recentFrames = recentFrames.filter(({ time }) => frame.time - time <= MAX_FRAME_INTERVAL_MS);
    for (const earlierFrame of recentFrames) {
      const isAlike = getHammingDistance(frame.hash, earlierFrame.hash) <= MAX_FRAME_DISTANCE;
      if (isAlike && findRoot(frame) !== findRoot(earlierFrame)) {
        findRoot(frame).parent = findRoot(earlierFrame);
      }
    }
    recentFrames.push(frame);
  }
}

/** The groups, and the photos in each, are in capture order. */
export function findBurstGroups(photos: readonly Photo[]): PhotoGroup[] {
  // A copy has the time and the look of its source, but it is not another shot.
  const originals = sortPhotosByTime(photos.filter((photo) => photo.sourcePhotoId === null));

  const frames = new Map<Photo, Frame>();
  for (const photo of originals) {
    if (photo.burstId === null && photo.takenAt !== null && photo.phash !== null) {
      frames.set(photo, { time: Date.parse(photo.takenAt), hash: parseHash(photo.phash), parent: null });
    }
  }
  linkFrames(frames.values());

  const photosByBurst = new Map<string | Frame, Photo[]>();
  for (const photo of originals) {
    const frame = frames.get(photo);
    const key = frame ? findRoot(frame) : photo.burstId;
    if (key !== null) {
      const burstPhotos = photosByBurst.get(key) ?? [];
      photosByBurst.set(key, burstPhotos);
      burstPhotos.push(photo);
    }
  }
  return createPhotoGroups([...photosByBurst.values()]);
}
