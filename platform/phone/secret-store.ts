import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { SecretStore } from "@/platform/secret-store";

export const secretStore: SecretStore = {
  readSecret: getItemAsync,
  writeSecret: setItemAsync,
  deleteSecret: deleteItemAsync,
};
