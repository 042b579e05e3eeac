import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { useColors } from '../../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** iOS takes the clock and the order of a date from a locale. Singapore's Chinese has 12 hours, and China's 24. */
function wheelLocale(mode, { language, clockHours, isMonthFirst }) {
  if (language === 'zh-CN') return clockHours === 12 ? 'zh-Hans-SG' : 'zh-CN';
  return (mode === 'time' ? clockHours === 12 : isMonthFirst) ? 'en-US' : 'en-GB';
}

function WheelSheet({ title, value, close, ...picker }) {
  const format = useFormat();
  const { t } = format;
  const { isDark } = useColors();
  const [picked, setPicked] = useState(value);
  return (
    <Sheet title={title} close={close} footer={<Button title={t('common.done')} onPress={() => close(picked)} />}>
      <DateTimePicker
        {...picker}
        display="spinner"
        value={picked}
        onValueChange={(_, date) => setPicked(date)}
        locale={wheelLocale(picker.mode, format)}
        themeVariant={isDark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

/** Resolves to the Date picked, or undefined. */
export const openSystemPicker = (options) => openOverlay(WheelSheet, options);
