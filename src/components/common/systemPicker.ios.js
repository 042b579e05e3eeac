import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { useColors } from '../../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';

// iOS takes the hour cycle from a locale, and these have 24 hours.
const LOCALES = { en: 'en-GB', 'zh-CN': 'zh-CN' };

function WheelSheet({ title, value, close, ...picker }) {
  const { t, language } = useFormat();
  const { isDark } = useColors();
  const [picked, setPicked] = useState(value);
  return (
    <Sheet title={title} close={close} footer={<Button title={t('common.done')} onPress={() => close(picked)} />}>
      <DateTimePicker
        {...picker}
        display="spinner"
        value={picked}
        onValueChange={(_, date) => setPicked(date)}
        locale={LOCALES[language]}
        themeVariant={isDark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

/** Resolves to the Date picked, or undefined. */
export const openSystemPicker = (options) => openOverlay(WheelSheet, options);
