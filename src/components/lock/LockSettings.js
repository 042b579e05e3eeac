import { PASSCODE_DIGITS } from '../../domain/passcode';
import * as lock from '../../hooks/lock';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { FormSheet } from '../common/FormSheet';
import { Row } from '../common/Row';
import { Txt } from '../common/Txt';
import { RowGroup } from '../settings/RowGroup';
import { PasscodeField } from './PasscodeField';

function NewPasscodeSheet({ close }) {
  const { t } = useFormat();
  const form = useForm({ passcode: '', repeated: '' });
  return (
    <FormSheet
      title={t('lock.choose')}
      form={form}
      onSave={lock.lockWithPasscode}
      saveTitle={t('lock.turnOn')}
      close={close}
    >
      <Txt color="muted">{t('lock.chooseWhy')}</Txt>
      <PasscodeField hint={t('lock.digits', PASSCODE_DIGITS)} autoFocus {...form.field('passcode')} />
      <PasscodeField label={t('lock.repeat')} {...form.field('repeated')} />
    </FormSheet>
  );
}

function TurnOffSheet({ close }) {
  const { t } = useFormat();
  const form = useForm({ passcode: '' });
  async function checkAndTurnOff(values) {
    form.set({ passcode: '' });
    await lock.unlockByPasscode(values);
    await lock.turnLockOff();
  }
  return (
    <FormSheet title={t('lock.title')} form={form} onSave={checkAndTurnOff} saveTitle={t('lock.turnOff')} close={close}>
      <PasscodeField autoFocus {...form.field('passcode')} />
    </FormSheet>
  );
}

const turnOn = async () => ((await lock.hasScreenLock()) ? lock.lockWithDevice() : openOverlay(NewPasscodeSheet));

async function turnOff() {
  const method = await lock.loadLockMethod();
  if (method === 'passcode') await openOverlay(TurnOffSheet);
  else if (method === 'nothing' || (await lock.unlockByDevice('lock.turnOff'))) await lock.turnLockOff();
}

export function LockSettings() {
  const { t } = useFormat();
  const isAvailable = lock.useIsLockAvailable();
  const isOn = lock.useIsLockOn();
  const control = isAvailable
    ? { value: t(isOn ? 'lock.on' : 'lock.off'), onPress: isOn ? turnOff : turnOn }
    : { detail: t('lock.phonesOnly') };
  return (
    <RowGroup title={t('settings.privacy')} hint={isAvailable && t('lock.hint')}>
      <Row icon="lock-closed-outline" title={t('lock.title')} {...control} />
    </RowGroup>
  );
}
