import { CameraView } from "expo-camera";
import { type ReactNode, useImperativeHandle, useRef } from "react";
import type { CameraPreviewProps } from "@/platform/platform-views";
import { parseModuleOutputUri } from "./file-uris";

export function CameraPreview({ ref, flashMode, onReady, onError }: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async captureImage(position) {
      const additionalExif = position ? { GPSLatitude: position.lat, GPSLongitude: position.lon } : {};
      // additionalExif reaches the file only with `exif: true` and without skipProcessing.
      const picture = await viewRef.current?.takePictureAsync({ quality: 0.92, exif: true, additionalExif });
      if (!picture) {
        throw new Error("CameraView is not mounted");
      }
      return parseModuleOutputUri(picture.uri);
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={{ flex: 1 }}
      facing="back"
      flash={flashMode}
      ratio="4:3"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
