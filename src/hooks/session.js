import { STARTER_CATEGORIES } from '../domain/categories';
import { i18n, speakLanguage } from '../i18n';
import { devices } from '../platform/devices';
import { deviceDefaults, deviceLocale } from '../platform/locale';
import { stayOnDevice } from '../platform/offline';
import { restartApp } from '../platform/restart';
import { claimSoleAccess } from '../platform/soleAccess';
import { beginSuccessor, findCurrentDatabase, openCurrentLedger } from '../services/backup/switching';
import { createOwner, saveOwner } from '../services/profile';
import { keepPredecessor } from '../services/safety/copies';
import { removeAllCopies } from '../services/safety/shelf';
import { hideNotice, showNotice } from '../store/notice';
import { closeOverlays } from '../store/overlays';
import { showProblem } from '../store/problem';
import { useReviewed } from '../store/reviewed';
import { chooseDay } from '../store/selectedDay';
import { useSession } from '../store/session';
import { runAction } from './actions';
import { callService } from './data';
import { openDrafts, storeDrafts } from './drafts';
import { expectLedger } from './ledger';
import { queryClient } from './queryClient';
import { syncTicker } from './ticking';

function adoptProfile(profile, state = {}) {
  speakLanguage(!profile || profile.language === 'system' ? deviceLocale().language : profile.language);
  useSession.setState({ profile, ...state });
}

const SWITCH_NOTICES = { restore: 'backup.restored', recovery: 'recovery.recovered', goBack: 'recovery.wentBack' };

export const noteDamage = () => useSession.setState({ isDamaged: true });

async function openLedger() {
  adoptProfile(null, { status: 'opening', error: null, isDamaged: false });
  syncTicker({ coarse: true });
  try {
    await claimSoleAccess(() => useSession.setState({ status: 'otherTab' }));
    const { env, profile, switchedFor, problem } = await openCurrentLedger({ ...devices, onDamage: noteDamage });
    await openDrafts(env);
    adoptProfile(profile, { env });
    if (profile) await expectLedger();
    // Android can close the screen meanwhile.
    if (useSession.getState().env !== env) return;
    useSession.setState({ status: 'open' });
    if (problem) showProblem(problem);
    else if (SWITCH_NOTICES[switchedFor]) showNotice(i18n.t(SWITCH_NOTICES[switchedFor]));
    stayOnDevice();
    // Only frees room, and the next export tries again.
    env.exporter.clear().catch(() => {});
  } catch (error) {
    useSession.setState({ status: 'failed', error });
  }
}

let opening = null;

/** Opens the ledger, unless that has been begun. */
export const openSession = () => (opening ??= openLedger());

/** Closes the database and forgets all that was read from it. */
export async function closeSession() {
  const { env } = useSession.getState();
  opening = null;
  storeDrafts();
  useSession.setState({ status: 'opening', env: null });
  closeOverlays();
  hideNotice();
  chooseDay(null);
  useReviewed.setState(useReviewed.getInitialState());
  queryClient.clear();
  await env?.db.close();
}

/** Opens the ledger afresh, on its first screen. */
export async function restartSession() {
  // A database that cannot even be closed must not keep its successor shut.
  await closeSession().catch(() => {});
  useSession.setState({ status: 'closed' });
}

/** The second half of a restart, for once the screens that showed the closed ledger are gone. */
export const reopenSession = () => restartApp(openSession);

/** Puts a staged successor in the ledger's place, once the ledger has been kept as a safety copy or a damaged file. */
export async function switchTo({ reason = 'restore', commit, discard }) {
  try {
    const name = await findCurrentDatabase(devices);
    await keepPredecessor(devices, { name, env: useSession.getState().env, reason });
  } catch (error) {
    await discard();
    throw error;
  }
  await commit();
  await restartSession();
}

export async function deleteAllData() {
  // First, since a full disk has no room even for the marks of a switch.
  await devices.exporter.clear();
  await removeAllCopies(devices);
  await (await beginSuccessor(devices, 'deleteAll')).commit();
  await restartSession();
}

/** What a new ledger starts with. */
export const newOwner = () => ({
  categoryNames: STARTER_CATEGORIES.map((key) => i18n.t(`category.starters.${key}`)),
  ...deviceDefaults(),
});

export const beginLedger = async (displayName) =>
  adoptProfile(await callService(createOwner, { displayName, ...newOwner() }));

export const savePreferences = (fields) => runAction(async (env) => adoptProfile(await saveOwner(env, fields)));
