import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Refusal } from '../domain/refusal';
import { discard } from './entries';

// JPEG in place of HEIC, which Word and most browsers cannot show.
const OPTIONS = { mediaTypes: ['images'], quality: 0.8, exif: true, preferredAssetRepresentationMode: 'compatible' };

const SOURCES = {
  camera: {
    isAllowed: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
    launch: () => ImagePicker.launchCameraAsync(OPTIONS),
  },
  library: {
    // The system's picker hands over only what is chosen, so the whole library is never asked for. A no is respected.
    isAllowed: async () => (await ImagePicker.getMediaLibraryPermissionsAsync()).status !== 'denied',
    launch: () =>
      ImagePicker.launchImageLibraryAsync({ ...OPTIONS, allowsMultipleSelection: true, orderedSelection: true }),
  },
};

const denied = (source) => new Refusal(`photo.denied.${source}`, {}, { offer: { systemSettings: true } });

function explained(error, source) {
  // Android 9 and older ask for storage as well when the camera opens.
  if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return denied(source);
  if (error.code === 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT') return new Refusal('photo.errors.noCamera');
  if (/FAILED_TO_(WRITE|CREATE_FILE)/.test(error.code)) return new Refusal('photo.errors.noRoom');
  return new Refusal('photo.errors.pickerFailed');
}

// Android may close the app while a picker is in front, so whom the pictures are for is kept on disk meanwhile.
const ownerNote = () => new File(Paths.document, 'picking-for.json');

function noteOwner(owner) {
  try {
    ownerNote().write(JSON.stringify(owner));
  } catch {
    discard(ownerNote());
    throw new Refusal('photo.errors.noRoom');
  }
}

const toPicture = ({ uri, width, height, exif }) => ({
  source: uri,
  extension: Paths.extname(uri).slice(1),
  width,
  height,
  exif,
});

const forget = () => [new Directory(Paths.cache, 'ImagePicker'), ownerNote()].forEach(discard);

const openPicks = new Set();

/** Lends the picker's copies to `keep`, then deletes those that are left. */
async function lend(launch, source, keep) {
  let assets = [];
  openPicks.add(keep);
  try {
    assets = (await launch().catch((error) => Promise.reject(explained(error, source))))?.assets ?? [];
    return await keep(assets.map((asset) => () => toPicture(asset)));
  } finally {
    // What Android could not read keeps its content: address, and is not a copy.
    for (const { uri } of assets) if (uri.startsWith('file:')) discard(new File(uri));
    openPicks.delete(keep);
    // A slow pick can end while the next one still needs these.
    if (!openPicks.size) forget();
  }
}

export const devicePhotoPicker = {
  /**
   * Opens the 'camera' or the 'library', and resolves to what `keep(readers)` does. Each reader gives one picture:
   * { source, extension, width, height, exif }, with no width if it is unreadable. Cancelling gives none.
   */
  async pick(source, owner, keep) {
    if (!(await SOURCES[source].isAllowed())) throw denied(source);
    noteOwner(owner);
    return lend(SOURCES[source].launch, source, keep);
  },

  /** Finishes a pick during which the app was closed, with `keep(readers, owner)`. Null if there was none. */
  async resume(keep) {
    // The script can outlive the screen that Android closed, and with it a pick that will never end.
    openPicks.clear();
    const note = ownerNote();
    if (!note.exists) return null;
    return lend(ImagePicker.getPendingResultAsync, 'camera', async (readers) =>
      readers.length ? keep(readers, await note.json()) : null,
    );
  },

  /** Deletes what an interrupted pick left behind. */
  forget,
};
