import { Accuracy, getLastKnownPositionAsync, type LocationObject, watchPositionAsync } from "expo-location";
import type { LocationTracker } from "@/platform/location-tracker";

export const locationTracker: LocationTracker = {
  async watchPosition(listener) {
    function reportLocation(location: LocationObject | null): void {
      if (location) {
        listener({ lat: location.coords.latitude, lon: location.coords.longitude, measuredAt: location.timestamp });
      }
    }
    reportLocation(await getLastKnownPositionAsync());
    // A distance of 0 keeps the position fresh while the user stands still.
    const options = {
      accuracy: Accuracy.High,
      distanceInterval: 0,
      timeInterval: 5000,
      mayShowUserSettingsDialog: false,
    };
    const subscription = await watchPositionAsync(options, reportLocation);
    return () => subscription.remove();
  },
};
