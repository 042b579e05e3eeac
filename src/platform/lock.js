import { getRandomBytes } from 'expo-crypto';
import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Refusal } from '../domain/refusal';

// The app's only entry in the secure store.
const KEY = 'app-lock';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const DISMISSALS = ['user_cancel', 'system_cancel', 'app_cancel', 'user_fallback', 'timeout'];
const REFUSALS = { lockout: 'lock.errors.lockout', authentication_failed: 'lock.errors.notRecognised' };

/** The secure store, and the phone's own way of recognising its owner. */
export const deviceLock = {
  isAvailable: true,
  randomBytes: getRandomBytes,

  /** Null when there is no entry. */
  read: async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS)),
  write: (entry) => SecureStore.setItemAsync(KEY, JSON.stringify(entry), OPTIONS),
  /** Removes all that the app keeps in the secure store. */
  forget: () => SecureStore.deleteItemAsync(KEY, OPTIONS),

  hasScreenLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /** Shows the system's prompt for biometrics or the device's passcode. Resolves to false when it is dismissed. */
  async recogniseOwner(promptMessage, cancelLabel) {
    const { success, error } = await authenticateAsync({ promptMessage, cancelLabel, requireConfirmation: false });
    if (success || DISMISSALS.includes(error)) return success;
    throw new Refusal(REFUSALS[error] ?? 'lock.errors.promptFailed');
  },
};
