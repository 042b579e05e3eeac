import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { AppState } from 'react-native';
import { currentFormat } from '../../hooks/useFormat';
import { useSession } from '../../store/session';

/** Android's own dialog. Resolves to the Date picked, or undefined. */
export function openSystemPicker({ title, ...picker }) {
  // It would stay above the lock's cover, and cannot be closed from the background.
  const returns = AppState.addEventListener('change', (state) => {
    if (state === 'active' && useSession.getState().profile?.isLockEnabled) DateTimePickerAndroid.dismiss(picker.mode);
  });
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...picker,
      is24Hour: currentFormat().clockHours === 24,
      onValueChange: (_, date) => resolve(date),
      onDismiss: () => resolve(),
      onError: reject,
    }),
  ).finally(() => returns.remove());
}
