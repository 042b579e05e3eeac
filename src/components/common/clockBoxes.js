import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../store/ticker';
import { PickerBox } from './PickerBox';
import { openSystemPicker } from './systemPicker';

// The pickers run in UTC, so that they show exactly these digits and the rules decide what they mean in the zone.
async function pickInUtc(options, date, time) {
  const picked = await openSystemPicker({ ...options, value: new Date(`${date}T${time}:00Z`), timeZoneName: 'UTC' });
  return picked?.toISOString();
}

/** `value` is `YYYY-MM-DD`, or empty. */
export function DateBox({ label, value, onChange, ...box }) {
  const format = useFormat();
  const today = useToday();
  async function pick() {
    const picked = await pickInUtc({ title: label, mode: 'date' }, value || today, '12:00');
    if (picked) onChange(picked.slice(0, 10));
  }
  return <PickerBox label={label} icon="calendar-outline" text={value && format.date(value)} onPress={pick} {...box} />;
}

/** `value` is `HH:MM`, and `text` is how it is shown. A pick is reported as it would be typed. */
export function TimeBox({ label, value, text, onChange, onOpen, ...box }) {
  const { clockTime, clockHours } = useFormat();
  const today = useToday();
  async function pick() {
    onOpen?.();
    const picked = await pickInUtc({ title: label, mode: 'time' }, today, value);
    if (picked) onChange(clockTime(picked.slice(11, 16)));
  }
  // With am or pm, the text needs all of a narrow box.
  const look = clockHours === 12 ? { isBare: true, isUncut: true } : { icon: 'time-outline' };
  return <PickerBox label={label} {...look} text={text} onPress={pick} {...box} />;
}
