import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The state of the pretended phone, which the mocked native modules read. It is new for each test. */
export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    directory: mkdtempSync(join(tmpdir(), 'ledger-phone-')),
    zone: 'Europe/Berlin',
    locale: { languageTag: 'en-GB', languageCode: 'en', decimalSeparator: '.', currencyCode: 'EUR' },
    firstWeekday: 2,
    /** What expo-file-system can still write. */
    freeBytes: Infinity,
    /** Permissions, and what the keeper picks: see `imagePicker.js`. */
    picker: { library: 'undetermined', camera: 'undetermined', chosen: null, pending: null, openedWith: null },
    /** The paths that the keeper chooses in the document picker, or null to cancel it. */
    documents: null,
    /** All that lies outside the app, and what can still be written there. */
    outside: mkdtempSync(join(tmpdir(), 'ledger-outside-')),
    freeBytesOutside: Infinity,
    /** The path that the keeper chooses in the folder picker, or null to cancel it. */
    folder: null,
    /** A promise that keeps the folder picker open until it settles. */
    folderPickerClosing: null,
    /** The addresses of the folders that the app was let into. */
    grants: [],
    /** Whether Android's folder is a cloud drive's, whose addresses hold ids, and the paths behind those. */
    isFolderOnDrive: false,
    driveIds: [],
    /** Android's document providers need not say how long a file is. */
    driveTellsSizes: true,
    /** The tags that keep the screen awake. */
    wakeLocks: new Set(),
    /** What expo-image-manipulator holds in native memory until it is released. */
    heldImages: new Set(),
    /** What went to the share sheet, as { path, mimeType }. */
    shared: [],
    /** A promise that keeps the share sheet open until it settles. */
    shareSheetClosing: null,
    /** The secure store's entries by key. An Error stands for one that cannot be decrypted. */
    keychain: new Map(),
    /** The screen lock's SecurityLevel, and the system's prompts so far: see `localAuthentication.js`. */
    screenLock: { level: 3, prompts: [] },
    /** The permission, and all that the system holds for the app: see `notifications.js`. */
    notifications: {
      status: 'undetermined',
      answer: 'granted',
      channels: new Map(),
      categories: new Map(),
      scheduled: new Map(),
      presented: new Map(),
      lastResponse: null,
    },
    /** The handle that the app opened last. */
    database: null,
  });
}

export function discardPhone() {
  for (const path of [phone.directory, phone.outside]) rmSync(path, { recursive: true, force: true });
}

export const databasePath = (name = 'ledger.db') => join(phone.directory, name);
