// Stands in for expo-image-picker. What it asks for and refuses follows the library's Kotlin and Swift.
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { Directory, File, Paths } from './fileSystem';
import { phone } from './phoneDevice';

const permission = (status) => ({ status, granted: status === 'granted', canAskAgain: status !== 'denied' });
const coded = (code) => Object.assign(new Error(code), { code });

/** A picture is { bytes, width, height, exif }, or `{ uri }` for one that Android cannot read, or `{ code }` to fail. */
function toAsset({ bytes = 'pixels', uri, code, exif, ...size }, options) {
  if (code) throw coded(code);
  if (uri) return { type: null, uri, width: 0, height: 0 };
  const folder = new Directory(Paths.cache, 'ImagePicker');
  const copy = new File(folder, `${randomUUID()}.jpeg`);
  mkdirSync(folder.path, { recursive: true });
  writeFileSync(copy.path, bytes);
  return { type: 'image', uri: copy.uri, width: 4, height: 3, exif: options.exif ? exif : null, ...size };
}

const toResult = (pictures, options) => ({ canceled: false, assets: pictures.map((one) => toAsset(one, options)) });

/** Hands over `phone.picker.chosen`, which may be a promise. Null cancels. */
async function launch(options, canTakeSeveral) {
  phone.picker.openedWith = options;
  const pictures = await phone.picker.chosen;
  if (!pictures) return { canceled: true, assets: null };
  return toResult(canTakeSeveral ? pictures : pictures.slice(0, 1), options);
}

export const getMediaLibraryPermissionsAsync = async () => permission(phone.picker.library);

export async function requestCameraPermissionsAsync() {
  if (phone.picker.camera === 'undetermined') phone.picker.camera = 'granted';
  return permission(phone.picker.camera);
}

export const launchImageLibraryAsync = (options) => launch(options, options.allowsMultipleSelection);

export async function launchCameraAsync(options) {
  if (phone.picker.camera !== 'granted') throw coded('ERR_MISSING_CAMERA_PERMISSION');
  return launch(options, false);
}

/** Hands over `phone.picker.pending`, once. */
export async function getPendingResultAsync() {
  const { pending, openedWith } = phone.picker;
  phone.picker.pending = null;
  return pending && toResult(pending, openedWith);
}
