import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { loadLockMethod, turnLockOff, unlockByDevice, unlockByPasscode } from '../../hooks/lock';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useLock } from '../../store/lock';
import { Blank } from '../common/Blank';
import { Button } from '../common/Button';
import { ErrorLine } from '../common/Field';
import { BesideKeyboard } from '../common/keyboard';
import { FILL } from '../common/Layout';
import { Scrolling } from '../common/Screen';
import { PasscodeField } from './PasscodeField';

/** Shows its own failures, since dialogs lie under it. */
export function LockScreen() {
  const { t } = useFormat();
  const isAway = useLock((lock) => lock.isAway);
  const form = useForm({ passcode: '' });
  const [method, setMethod] = useState(null);

  // The phone's screen lock can come or go while the app is away, so it is looked up each time.
  async function begin(mayPrompt) {
    const found = await loadLockMethod();
    setMethod(found);
    if (found === 'device' && mayPrompt) await unlockByDevice();
  }
  const wipe = () => form.set({ passcode: '' });
  const follow = useEffectEvent(() => (isAway ? wipe() : form.submit(() => begin(useLock.getState().isPromptDue))));
  useEffect(() => void follow(), [isAway]);

  function open() {
    const opening = form.submit({ passcode: unlockByPasscode, nothing: turnLockOff }[method] ?? (() => begin(true)));
    wipe();
    return opening;
  }

  return (
    <BesideKeyboard style={FILL}>
      <SafeAreaView style={FILL}>
        <Scrolling style={styles.content}>
          <Blank
            icon="lock-closed-outline"
            title={t('lock.locked')}
            message={t(method === 'nothing' ? 'lock.lapsed' : 'lock.hidden')}
          />
          {method === 'passcode' && !isAway && <PasscodeField autoFocus {...form.field('passcode')} />}
          <ErrorLine error={form.error} />
          <Button title={t(method === 'nothing' ? 'lock.open' : 'lock.unlock')} onPress={open} />
        </Scrolling>
      </SafeAreaView>
    </BesideKeyboard>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
