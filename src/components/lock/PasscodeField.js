import { MINUTE_SEC } from '../../domain/dates';
import { Refusal } from '../../domain/refusal';
import { useFormat } from '../../hooks/useFormat';
import { TextField } from '../common/TextField';

/** Hidden digits. A delay is worded in whole minutes, rounded up, so that it has passed when it says. */
export function PasscodeField({ label, error, ...props }) {
  const { t, duration } = useFormat();
  const seconds = error?.params?.seconds;
  const wait = seconds < MINUTE_SEC ? seconds : Math.ceil(seconds / MINUTE_SEC) * MINUTE_SEC;
  return (
    <TextField
      label={label ?? t('lock.passcode')}
      secureTextEntry
      inputMode="numeric"
      autoComplete="off"
      error={seconds ? new Refusal(error.code, { time: duration(wait) }) : error}
      {...props}
    />
  );
}
