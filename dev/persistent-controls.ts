import AsyncStorage from "@react-native-async-storage/async-storage";
import { type Controls, createControls } from "./fakes/controls";

const STORAGE_KEY = "dev-controls";

export async function loadPersistentControls(): Promise<Controls> {
  const controls = createControls(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? "{}"));
  controls.subscribe((state) => void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  return controls;
}
