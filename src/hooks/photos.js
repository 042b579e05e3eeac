import { router } from 'expo-router';
import { useEffect } from 'react';
import { i18n } from '../i18n';
import * as service from '../services/photos';
import { showNotice } from '../store/notice';
import { showProblem } from '../store/problem';
import { useSession } from '../store/session';
import { runAction } from './actions';
import { callService } from './data';

// Any of these may be in a draft, and no draft outlives the app's run.
const pickedThisRun = new Set();
const onNamed = (path) => pickedThisRun.add(path);

export const pickPhotos = (source, owner) => callService(service.pickPhotos, { source, owner, onNamed });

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
    await runAction(service.attachToBlock, owner, photos);
    return `/block/${owner.id}`;
  }
  if (owner.id) {
    await runAction(service.attachToItem, owner, photos);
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

/** Deletes the photo files that nothing names. One that fails harms nothing, and the next tries again. */
export const sweepPhotos = () => callService(service.sweepPhotos, () => [...pickedThisRun]).catch(() => {});

// Recovering a second time could clear the files of a picker that is still open.
const recoveredSessions = new WeakSet();

/** Once per launch: recovers what was picked while Android closed the app. */
export function usePhotoCare() {
  const env = useSession((session) => session.env);
  useEffect(() => {
    if (!env) return;
    if (!recoveredSessions.has(env)) recoverPhotos().catch(showProblem);
    recoveredSessions.add(env);
  }, [env]);
}
