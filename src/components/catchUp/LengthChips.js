import { StyleSheet } from 'react-native';
import { MINUTE_SEC } from '../../domain/dates';
import { floorToMinute } from '../../domain/picks';
import { useFormat } from '../../hooks/useFormat';
import { Chip } from '../common/Chip';
import { ChipRail } from '../common/ChipRail';

const MINUTES = [15, 30, 45, 60, 90, 120, 180, 240, 360, 480];

/** An end in one tap, by the block's length, and short of `limitSec`. With `limitTitle`, that limit is offered first. */
export function LengthChips({ startSec, endSec, limitSec, limitTitle, onPick }) {
  const { t, duration } = useFormat();
  const lengths = MINUTES.map((minutes) => minutes * MINUTE_SEC)
    .map((lengthSec) => ({ title: duration(lengthSec), sec: floorToMinute(startSec) + lengthSec }))
    .filter(({ sec }) => sec < floorToMinute(limitSec));
  if (!lengths.length) return null;
  return (
    <ChipRail role="radiogroup" aria-label={t('catchUp.length')} style={styles.rail}>
      {[...(limitTitle ? [{ title: limitTitle, sec: limitSec }] : []), ...lengths].map(({ title, sec }) => (
        <Chip key={title} title={title} isChosen={sec === endSec} onPress={() => onPick(sec)} />
      ))}
    </ChipRail>
  );
}

const styles = StyleSheet.create({ rail: { marginTop: 4 } });
