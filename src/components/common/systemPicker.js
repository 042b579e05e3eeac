import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

/** Android's own dialog. Resolves to the Date picked, or undefined. */
export const openSystemPicker = ({ title, ...picker }) =>
  new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...picker,
      is24Hour: true,
      onValueChange: (_, date) => resolve(date),
      onDismiss: () => resolve(),
      onError: reject,
    }),
  );
