export type PermissionKind = "photoLibrary" | "camera" | "location";

/** "undetermined" can be requested; "denied" changes only in the system settings. */
export type PermissionStatus = "undetermined" | "granted" | "limited" | "denied";

export interface Permissions {
  getPermission(kind: PermissionKind): Promise<PermissionStatus>;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
  /** Lets the user change which photos limited access includes. On iOS it resolves before the user has chosen. */
  openLimitedLibraryPicker(): Promise<void>;
  /** Reports a change of those photos. Subscribe only under limited access: on iOS it can request the permission. */
  subscribeToLimitedLibrary(listener: () => void): () => void;
}
