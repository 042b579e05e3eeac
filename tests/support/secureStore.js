// Stands in for expo-secure-store. Its entries are `phone.keychain`, which outlives the app's files as on iOS.
import { phone } from './phoneDevice';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
}

export async function getItemAsync(key) {
  const value = phone.keychain.get(checked(key)) ?? null;
  if (value instanceof Error) throw value;
  return value;
}

export async function setItemAsync(key, value) {
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore.');
  phone.keychain.set(checked(key), value);
}

export const deleteItemAsync = async (key) => void phone.keychain.delete(checked(key));
