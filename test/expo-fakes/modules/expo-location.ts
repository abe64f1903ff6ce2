import { createPermissionMethods } from "../permission-methods";
import { phone } from "../phone";

export const Accuracy = { High: 4 };

export const { getPermission: getForegroundPermissionsAsync, requestPermission: requestForegroundPermissionsAsync } =
  createPermissionMethods("location");

/** South and west, so that a lost sign shows. */
export async function getLastKnownPositionAsync() {
  return { coords: { latitude: -33.45, longitude: -70.66 }, timestamp: Date.now() };
}

export async function watchPositionAsync(_options, listener) {
  phone.positionListeners.add(listener);
  return { remove: () => phone.positionListeners.delete(listener) };
}
