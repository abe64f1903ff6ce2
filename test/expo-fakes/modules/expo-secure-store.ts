import { phone } from "../phone";

export async function getItemAsync(key) {
  return phone.secrets.get(key) ?? null;
}

export async function setItemAsync(key, value) {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error(`${key} is not a valid SecureStore key`);
  }
  phone.secrets.set(key, value);
}

export async function deleteItemAsync(key) {
  phone.secrets.delete(key);
}
