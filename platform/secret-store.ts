/** A key matches /^[\w.-]+$/ and a value stays under 2 KB. Secrets survive an uninstall on iOS. */
export interface SecretStore {
  readSecret(key: string): Promise<string | null>;
  writeSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
