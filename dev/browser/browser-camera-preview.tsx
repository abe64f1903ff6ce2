import { toByteArray } from "base64-js";
import { CameraView } from "expo-camera";
import { Image } from "expo-image";
import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from "react";
import { writeModuleOutput } from "@/dev/fakes/module-output";
import { createSceneUri, renderSceneJpeg } from "@/dev/sample-data/render-scene";
import { usePlatform } from "@/lib/app-context";
import type { CameraPreviewProps } from "@/platform/platform-views";
import { formatCaptureTime } from "@/services/imaging/capture-time";
import { writeCaptureMetadata } from "@/services/metadata/jpeg/write-capture-metadata";

const SCENE_SIZE = { width: 1200, height: 1600 };
const CAMERA_SCENES = ["house", "shingles", "gutter", "window", "ceiling"] as const;

function getScene(seed: number): Parameters<typeof createSceneUri>[0] {
  return { name: CAMERA_SCENES[seed % CAMERA_SCENES.length] ?? "house", seed, ...SCENE_SIZE };
}

/** The computer's camera, or a drawn scene where there is none. */
export function BrowserCameraPreview({ ref, onReady }: CameraPreviewProps): ReactNode {
  const { clock, fileSystem } = usePlatform();
  const viewRef = useRef<CameraView>(null);
  const [source, setSource] = useState<"webcam" | "scene" | null>(null);
  const [sceneSeed, setSceneSeed] = useState(0);

  useEffect(() => {
    void navigator.mediaDevices
      .enumerateDevices()
      .then((devices) => setSource(devices.some(({ kind }) => kind === "videoinput") ? "webcam" : "scene"));
  }, []);

  useImperativeHandle(ref, () => ({
    async captureImage(position) {
      const takenAt = formatCaptureTime(clock.getCurrentTime());
      const picture = await viewRef.current?.takePictureAsync({ imageType: "jpg", quality: 0.92 });
      const jpeg = picture ? toByteArray(picture.uri.replace(/^.*,/, "")) : await renderSceneJpeg(getScene(sceneSeed));
      setSceneSeed((seed) => seed + 1);
      return writeModuleOutput(
        fileSystem,
        "camera",
        "jpg",
        writeCaptureMetadata(jpeg, { takenAt, lat: null, lon: null, ...position }),
      );
    },
  }));

  if (source === "webcam") {
    return (
      <CameraView ref={viewRef} style={{ flex: 1 }} onCameraReady={onReady} onMountError={() => setSource("scene")} />
    );
  }
  return (
    source && (
      <Image
        source={createSceneUri(getScene(sceneSeed))}
        accessibilityLabel="Drawn scene"
        style={{ flex: 1 }}
        onLoad={onReady}
      />
    )
  );
}
