import type { Permissions } from "@/platform/permissions";
import type { Controls } from "./controls";

export function createFakePermissions(controls: Controls): Permissions {
  return {
    getPermission: async (kind) => controls.getState()[`${kind}Permission`],
    async requestPermission(kind) {
      const key = `${kind}Permission` as const;
      const { permissionResponse, [key]: status } = controls.getState();
      if (status === "undetermined") {
        controls.setState({
          [key]: permissionResponse === "limited" && kind !== "photoLibrary" ? "granted" : permissionResponse,
        });
      }
      return controls.getState()[key];
    },
    // Both act as a user who then allows everything.
    openSystemSettings: async () =>
      controls.setState({
        photoLibraryPermission: "granted",
        cameraPermission: "granted",
        locationPermission: "granted",
      }),
    openLimitedLibraryPicker: async () => controls.setState({ photoLibraryPermission: "granted" }),
    subscribeToLimitedLibrary: (listener) =>
      controls.subscribe((state, previousState) => {
        if (state.photoLibraryPermission !== previousState.photoLibraryPermission) {
          listener();
        }
      }),
  };
}
