import * as service from '../services/photos';
import { callService } from './data';

// A file is written before its draft, and a draft may find no room.
const pickedThisRun = new Set();
const onNamed = (path) => pickedThisRun.add(path);

/** `owner` is the { subject, field } of the form that they are for. */
export const pickPhotos = (source, owner) => callService(service.pickPhotos, { source, owner, onNamed });

/** Deletes the photo files that nothing names. One that fails harms nothing, and the next tries again. */
export const sweepPhotos = () => callService(service.sweepPhotos, () => [...pickedThisRun]).catch(() => {});
