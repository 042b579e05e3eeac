import { Image } from 'expo-image';

/** Starts the app again with no picture in memory. `reopen()` does the rest. */
export const restartApp = (reopen) => Promise.all([reopen(), Image.clearMemoryCache()]);
