import { Component } from "react";
import { formatCaptureTime } from "@/services/imaging/capture-time";
import { createJpeg } from "@/test/images";
import { createPermissionMethods } from "../permission-methods";
import { createNativeError, writeUniqueFile } from "../phone";

const { getPermission, requestPermission } = createPermissionMethods("camera");

export const Camera = { getCameraPermissionsAsync: getPermission, requestCameraPermissionsAsync: requestPermission };

export class CameraView extends Component {
  isCapturing = false;

  componentDidMount() {
    this.props.onCameraReady();
  }

  async takePictureAsync({ exif, skipProcessing, additionalExif }) {
    if (this.isCapturing) {
      throw createNativeError("ERR_CAMERA_NOT_READY");
    }
    this.isCapturing = true;
    const tags = {
      takenAt: formatCaptureTime(Date.now()),
      lat: additionalExif?.GPSLatitude,
      lon: additionalExif?.GPSLongitude,
    };
    const bytes = await createJpeg(exif && !skipProcessing ? tags : {});
    this.isCapturing = false;
    return { uri: writeUniqueFile("cache/Camera", "jpg", bytes) };
  }

  render() {
    return null;
  }
}
