import { Camera } from "expo-camera";
import * as Location from "expo-location";
import * as MediaLibrary from "expo-media-library";
import { Linking } from "react-native";
import type { PermissionKind, Permissions, PermissionStatus } from "@/platform/permissions";

interface PermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
  accessPrivileges?: string;
}

const PERMISSION_METHODS: Record<PermissionKind, Record<"get" | "request", () => Promise<PermissionResponse>>> = {
  photoLibrary: {
    get: () => MediaLibrary.getPermissionsAsync(false, ["photo"]),
    request: () => MediaLibrary.requestPermissionsAsync(false, ["photo"]),
  },
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  location: { get: Location.getForegroundPermissionsAsync, request: Location.requestForegroundPermissionsAsync },
};

function toPermissionStatus({ granted, canAskAgain, accessPrivileges }: PermissionResponse): PermissionStatus {
  if (accessPrivileges === "limited") {
    return "limited";
  }
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "undetermined" : "denied";
}

export const permissions: Permissions = {
  getPermission: async (kind) => toPermissionStatus(await PERMISSION_METHODS[kind].get()),
  requestPermission: async (kind) => toPermissionStatus(await PERMISSION_METHODS[kind].request()),
  openSystemSettings: () => Linking.openSettings(),
  openLimitedLibraryPicker: () => MediaLibrary.presentPermissionsPicker(["photo"]),
  subscribeToLimitedLibrary(listener) {
    const subscription = MediaLibrary.addListener(() => listener());
    return () => subscription.remove();
  },
};
