import type { SecretStore } from "@/platform/secret-store";
import type { DeviceStorage } from "./device-storage";

export function createFakeSecretStore(storage: DeviceStorage): SecretStore {
  const table = storage.openTable<string>("secrets");
  return {
    readSecret: async (key) => (await table.readValue(key)) ?? null,
    writeSecret: (key, value) => table.writeValues([[key, value]]),
    deleteSecret: (key) => table.writeValues([[key, undefined]]),
  };
}
