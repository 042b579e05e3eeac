import { router } from 'expo-router';
import { useEffect } from 'react';
import { pathsInSteps } from '../domain/photos';
import { i18n } from '../i18n';
import * as service from '../services/photos';
import { useHistory } from '../store/history';
import { showNotice } from '../store/notice';
import { showProblem } from '../store/problem';
import { useSession } from '../store/session';
import { callService, onceRead, writeAction } from './data';
import { undoableAction } from './history';

// Well after the first screen and the first tap.
const SWEEP_DELAY_MS = 15_000;

// Any of these may be in a draft, and no draft outlives the app's run.
const pickedThisRun = new Set();
const onNamed = (path) => pickedThisRun.add(path);

/** Its data is the address to show a photo from, or null when the file is missing. */
export const usePhotoAddress = onceRead('photoAddress', service.locatePhoto);

export const pickPhotos = (source, owner) => callService(service.pickPhotos, { source, owner, onNamed });

const attachToBlock = undoableAction(service.attachToBlock);
const attachToItem = writeAction(service.attachToItem);

const awaitingForm = new Map();

/** The recovered photos of an item that was never saved, for the field of its reopened form. Given out once. */
export function claimRecoveredPhotos({ kind, id }) {
  const photos = (!id && awaitingForm.get(kind)) || [];
  awaitingForm.delete(kind);
  return photos;
}

/** Gives the photos to their owner, and resolves to the page that shows them. */
async function deliver(owner, photos) {
  if (owner.kind === 'block') {
    await attachToBlock(owner, photos);
    return `/block/${owner.id}`;
  }
  if (owner.id) {
    await attachToItem(owner, photos);
    return `/item/${owner.id}`;
  }
  awaitingForm.set(owner.kind, photos);
  return '/item/form';
}

async function recoverPhotos() {
  const { owner, photos = [], problems = [] } = (await callService(service.resumePicking, { onNamed })) ?? {};
  if (photos.length) {
    router.push(await deliver(owner, photos));
    showNotice(i18n.t('photo.recovered'));
  }
  if (problems.length) throw problems[0];
}

function listHeldPaths() {
  const { done, undone } = useHistory.getState();
  return [...pickedThisRun, ...pathsInSteps([...done, ...undone])];
}

// Recovering a second time could clear the files of a picker that is still open.
const recoveredSessions = new WeakSet();

/** Once per launch: recovers what was picked while Android closed the app, and later deletes unused files. */
export function usePhotoCare() {
  const env = useSession((session) => session.env);
  useEffect(() => {
    if (!env) return undefined;
    if (!recoveredSessions.has(env)) recoverPhotos().catch(showProblem);
    recoveredSessions.add(env);
    // A sweep that fails harms nothing, and the next launch tries again.
    const timer = setTimeout(() => service.sweepPhotos(env, listHeldPaths).catch(() => {}), SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [env]);
}
