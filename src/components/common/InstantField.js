import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MINUTE_SEC } from '../../domain/dates';
import { floorToMinute, likeliestDate, likeliestTime, resolvePick, snapToEdge } from '../../domain/picks';
import { clampTo } from '../../domain/spans';
import { parseClockTime, parseClockTimes } from '../../domain/typedTimes';
import { dateAt, instantsAt, offsetLabelAt, timeAt } from '../../domain/zones';
import { useFormat } from '../../hooks/useFormat';
import { Choices } from './Choices';
import { DateBox, TimeBox } from './clockBoxes';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Across, FILL } from './Layout';

const STEP_MINUTES = 5;

/**
 * An instant in seconds, picked by the minute; untouched, it keeps its exact value. A pick that names no instant
 * is explained here and reported as null.
 * - `edges`: instants that a pick of their minute snaps to.
 * - `range` ({ minSec, maxSec }): where a time picked alone most likely falls, which decides its date.
 * - `withDate` shows the date too; `stepRange` adds buttons that step within it.
 * - `isEnd` shows midnight as 24:00 where no date is shown.
 * - `onOpen` hears that the keeper has gone to the time, before any pick.
 */
export function InstantField({
  label,
  value,
  onChange,
  edges = [],
  range,
  withDate,
  stepRange,
  isEnd,
  onOpen,
  ...field
}) {
  const { t, zone, clockHours, clockTime } = useFormat();
  const [failed, setFailed] = useState(null);
  const [guessedTime, setGuessedTime] = useState(null);
  const shown =
    value === null ? (failed ?? { date: '', time: '' }) : { date: dateAt(value, zone), time: timeAt(value, zone) };
  const problem = value === null ? failed?.error : field.error;

  function pick(date, time) {
    if (value !== null && date === shown.date && time === shown.time) return;
    try {
      onChange(resolvePick({ date, time, zone, edges, range }));
    } catch (refusal) {
      setFailed({ date, time, error: refusal });
      onChange(null);
    }
  }

  function pickTime(typed) {
    const times = parseClockTimes(typed, clockHours);
    const time = likeliestTime({ times, shown, zone, range }) ?? typed;
    setGuessedTime(times.length > 1 ? time : null);
    const canMoveDate = range && shown.date && (time !== shown.time || value === null) && times.length > 0;
    pick(canMoveDate ? likeliestDate({ date: shown.date, time, zone, range }) : shown.date, time);
  }

  function stepButton(direction, icon, key) {
    const stepSec = STEP_MINUTES * MINUTE_SEC;
    const round = direction > 0 ? Math.floor : Math.ceil;
    const stepped = (round(floorToMinute(value) / stepSec) + direction) * stepSec;
    const target = clampTo(snapToEdge(stepped, edges), stepRange.minSec, stepRange.maxSec);
    return (
      <IconButton
        repeats
        icon={icon}
        color="plum"
        size={28}
        label={t(key, { label, minutes: STEP_MINUTES })}
        disabled={value === null || target === value}
        onPress={() => onChange(target)}
      />
    );
  }

  const readings = value === null ? [] : instantsAt(shown.date, shown.time, zone);
  const box = { isInvalid: Boolean(problem) };
  const time = isEnd && !withDate && shown.time === '00:00' ? '24:00' : shown.time;
  // What was typed stays as it is until it is a time.
  const text = parseClockTime(shown.time) === shown.time ? clockTime(time) : shown.time;
  const hint = guessedTime === shown.time ? t('fields.readAs', { value: text }) : field.hint;
  return (
    <Field label={label} {...field} hint={hint} error={problem}>
      <Across gap={withDate ? 8 : 0}>
        {withDate && (
          <DateBox
            {...box}
            label={t('fields.dateOf', { label })}
            value={shown.date}
            onChange={(date) => pick(date, shown.time)}
            style={styles.date}
          />
        )}
        {stepRange && stepButton(-1, 'remove-circle-outline', 'fields.earlier')}
        <TimeBox
          {...box}
          label={t('fields.timeOf', { label })}
          value={shown.time}
          text={text}
          onChange={pickTime}
          onOpen={onOpen}
          style={[FILL, clockHours === 12 && styles.longTime]}
        />
        {stepRange && stepButton(1, 'add-circle-outline', 'fields.later')}
      </Across>
      {readings.length > 1 && (
        <Choices
          label={t('fields.repeatedHour')}
          options={readings.map((sec) => ({
            value: sec,
            title: `${clockTime(shown.time)} UTC${offsetLabelAt(sec, zone)}`,
          }))}
          value={floorToMinute(value)}
          onChange={(sec) => sec !== floorToMinute(value) && onChange(snapToEdge(sec, edges))}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ date: { flex: 1.7 }, longTime: { minWidth: 94, paddingHorizontal: 8 } });
