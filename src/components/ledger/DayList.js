import { View, useWindowDimensions } from 'react-native';
import { Band } from './Band';
import { DayScroll } from './DayScroll';
import { StripRow } from './StripRow';

const ROW_HEIGHT = 56;
const GAP = 3;
const PADDING = 12;
// Room for the last row to scroll clear of a notice.
const FOOT = 60;

/** The day's bands at one height each, so that the shortest is as easy to read and tap as the longest. */
export function DayList({ day, segments, bands, target, setTarget, onPress, onHold }) {
  const pitch = ROW_HEIGHT * useWindowDimensions().fontScale + GAP;
  const indexAt = (sec) => Math.max(0, segments.filter((segment) => segment.startSec <= sec).length - 1);
  return (
    <>
      <StripRow day={day} segments={segments} bands={bands} setTarget={setTarget} />
      <DayScroll target={target} offsetOf={(sec) => PADDING + indexAt(sec) * pitch}>
        <View style={{ height: bands.length * pitch + FOOT, margin: PADDING }}>
          {bands.map((band, index) => (
            <Band
              key={index}
              {...band}
              index={index}
              top={index * pitch}
              height={pitch - GAP}
              onPress={onPress}
              onHold={onHold}
            />
          ))}
        </View>
      </DayScroll>
    </>
  );
}
