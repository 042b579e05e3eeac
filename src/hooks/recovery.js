import { BACKUP_MIME_TYPE } from '../domain/backup';
import { i18n } from '../i18n';
import { devices } from '../platform/devices';
import { isLockSetUp } from '../services/lock';
import { packDamagedFile } from '../services/safety/copies';
import { stageGoingBack, stageRecovery } from '../services/safety/recover';
import { useSession } from '../store/session';
import { callService } from './data';
import { whenUnlocked } from './lock';
import { newOwner } from './session';

/** The lock stays as the device has it. A shut ledger's own setting counts too, since it can come without an entry. */
async function loadLockSetting() {
  const session = useSession.getState();
  const isOn = await isLockSetUp(devices, session);
  return isOn || session.status === 'open' ? isOn : undefined;
}

/** Also works while no ledger is open. */
export const prepareRecovery = async (options) =>
  stageRecovery(devices, {
    ...options,
    env: useSession.getState().env,
    isLockEnabled: await loadLockSetting(),
    newOwner: newOwner(),
    nameCategory: (number) => i18n.t('recovery.lostCategory', { number }),
  });

export const prepareGoingBack = async (copy, options) =>
  stageGoingBack(devices, copy, { ...options, isLockEnabled: await loadLockSetting() });

export const packDamaged = (copy, options) => callService(packDamagedFile, copy, options);

export const shareDamaged = (path) => whenUnlocked().then(() => devices.exporter.share(path, BACKUP_MIME_TYPE));
