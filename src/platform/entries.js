// For the Files and Directories of expo-file-system.
import { FileMode } from 'expo-file-system';

/** Deletes one, if it is there. */
export const discard = (entry) => void (entry.exists && entry.delete());

export function readSlice(file, offset, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}
