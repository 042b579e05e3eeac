import { STARTER_CATEGORIES } from '../domain/categories';
import { i18n, speakLanguage } from '../i18n';
import { devices } from '../platform/devices';
import { deviceDefaults, deviceLocale } from '../platform/locale';
import { stayOnDevice } from '../platform/offline';
import { restartApp } from '../platform/restart';
import { claimSoleAccess } from '../platform/soleAccess';
import { openCurrentLedger } from '../services/backup/switching';
import { createOwner, loadOwner, saveOwner } from '../services/profile';
import { hideNotice, showNotice } from '../store/notice';
import { closeOverlays } from '../store/overlays';
import { showProblem } from '../store/problem';
import { useReviewed } from '../store/reviewed';
import { chooseDay } from '../store/selectedDay';
import { useSession } from '../store/session';
import { runAction } from './actions';
import { callService } from './data';
import { queryClient } from './queryClient';
import { syncTicker } from './ticking';

function adoptProfile(profile, state = {}) {
  speakLanguage(!profile || profile.language === 'system' ? deviceLocale().language : profile.language);
  useSession.setState({ profile, ...state });
}

export async function openSession() {
  adoptProfile(null, { status: 'opening', error: null });
  syncTicker({ coarse: true });
  let env;
  try {
    await claimSoleAccess(() => useSession.setState({ status: 'otherTab' }));
    const opened = await openCurrentLedger(devices);
    env = opened.env;
    const profile = await loadOwner(env);
    adoptProfile(profile, { status: 'open', env });
    if (opened.problem) showProblem(opened.problem);
    else if (opened.hasSwitched && profile) showNotice(i18n.t('backup.restored'));
    stayOnDevice();
    // Only frees room, and the next export tries again.
    env.exporter.clear().catch(() => {});
  } catch (error) {
    await env?.db.close().catch(() => {});
    useSession.setState({ status: 'failed', error });
  }
}

/** Closes the database and forgets all that was read from it. */
export async function closeSession() {
  const { env } = useSession.getState();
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

export async function beginLedger(displayName) {
  const categoryNames = STARTER_CATEGORIES.map((key) => i18n.t(`category.starters.${key}`));
  adoptProfile(await callService(createOwner, { displayName, categoryNames, ...deviceDefaults() }));
}

export const savePreferences = (fields) => runAction(async (env) => adoptProfile(await saveOwner(env, fields)));
