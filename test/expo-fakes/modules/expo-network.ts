import { phone } from "../phone";

function getNetworkState() {
  const { isOnline } = phone.controls.getState();
  return { isConnected: isOnline, isInternetReachable: isOnline };
}

export const getNetworkStateAsync = async () => getNetworkState();

export function addNetworkStateListener(listener) {
  return { remove: phone.controls.subscribe(() => listener(getNetworkState())) };
}
