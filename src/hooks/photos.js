import { useEffect, useState } from 'react';
import * as service from '../services/photos';
import { locateThumbnail } from '../services/thumbnails';
import { callService } from './data';

// A file is written before its draft, and a draft may find no room.
const pickedThisRun = new Set();
const onNamed = (path) => pickedThisRun.add(path);

/** The `owner` among the options is the { subject, field } of the form that they are for. */
export const pickPhotos = (options) => callService(service.pickPhotos, { ...options, onNamed });

/** Deletes the photo files that nothing names. One that fails harms nothing, and the next tries again. */
export const sweepPhotos = () => callService(service.sweepPhotos, () => [...pickedThisRun]).catch(() => {});

/**
 * The address of a photo's thumbnail, or of the photo if it `isWhole`: undefined at first, and null if it is missing.
 * Not a query, since no write changes it, and a hundred queries would be a hundred drawings.
 */
export function usePhotoAddress(path, isWhole) {
  const [found, setFound] = useState(null);
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    callService(isWhole ? service.locatePhoto : locateThumbnail, path, signal)
      .catch(() => null)
      .then((address) => signal.aborted || setFound({ path, address }));
    return () => controller.abort();
  }, [path, isWhole]);
  return found?.path === path ? found.address : undefined;
}
