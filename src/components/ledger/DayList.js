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
export function DayList({ day, segments, categories, bandProps, target, setTarget, onHold }) {
  const pitch = ROW_HEIGHT * useWindowDimensions().fontScale + GAP;
  const indexAt = (sec) => Math.max(0, segments.filter((segment) => segment.startSec <= sec).length - 1);
  const offsetOf = (index) => PADDING + index * pitch;
  return (
    <>
      <StripRow day={day} segments={segments} categories={categories} setTarget={setTarget} />
      <DayScroll
        date={day.date}
        bandCount={segments.length}
        contentHeight={offsetOf(segments.length) + PADDING + FOOT}
        target={target}
        offsetOf={(sec) => offsetOf(indexAt(sec))}
      >
        {(isDrawn) => (
          <View style={{ flex: 1, margin: PADDING }}>
            {segments.map(
              (segment, index) =>
                isDrawn(offsetOf(index), offsetOf(index + 1)) && (
                  <Band key={index} {...bandProps(segment)} top={index * pitch} height={pitch - GAP} onHold={onHold} />
                ),
            )}
          </View>
        )}
      </DayScroll>
    </>
  );
}
