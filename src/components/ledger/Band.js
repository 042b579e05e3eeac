import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useFormat } from '../../hooks/useFormat';
import { themedStyles, useColors, wash } from '../../theme';
import { expectBlock } from '../block/openBlock';
import { Touch } from '../common/Touch';
import { BandWords, LINE_HEIGHT, SQUEEZED_LINE_HEIGHT } from './BandWords';
import { describeSegment } from './describeSegment';
import { hatched } from './hatch';
import { StickyWords } from './StickyWords';

export const HOLD_MS = 400;
/** Where the first band begins in its scroll view. */
export const CANVAS_TOP = 18;
const TALL_LINES = 4;
const PADDING = 6;

/** Segments are cut anew at each drawing, mostly from the same blocks. */
const isSameBand = ({ segment, ...props }, { segment: next, ...nextProps }) =>
  shallow(segment, next) && shallow(props, nextProps);

/**
 * A segment of a day, `height` tall. `isSelected` is defined only while blocks are being selected.
 * One that is growing and still too short for its name carries the name below the now line.
 */
export const Band = memo(function Band({
  segment,
  names,
  categories,
  top,
  height,
  isSelected,
  isMarked,
  onPress,
  onHold,
}) {
  const styles = useStyles();
  const { isDark } = useColors();
  const { width, fontScale } = useWindowDimensions();
  const words = describeSegment(segment, names, categories, useFormat());
  const { color, label, hint, isDraft } = words;
  const line = LINE_HEIGHT * fontScale;
  const isYoung = segment.isGrowing && height < line + PADDING;
  const room = isYoung ? 1 : Math.floor((height - 1) / line);
  const shape = isYoung
    ? { top, height: height + line + 2 * PADDING, paddingTop: height }
    : { top, height: Math.max(height - 1, 1) };
  const content = shape.height >= SQUEEZED_LINE_HEIGHT * fontScale && (
    <BandWords words={words} room={room} isSelected={isSelected} screenWidth={width} fontScale={fontScale} />
  );

  return (
    <Touch
      label={label}
      accessibilityHint={hint}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onTouchStart={() => segment.block && !isDraft && expectBlock(segment.block)}
      onPress={() => onPress(segment)}
      onLongPress={color ? () => onHold?.(segment) : undefined}
      delayLongPress={HOLD_MS}
      style={[
        styles.band,
        color ? { backgroundColor: wash(color, isDark ? 0.24 : 0.2), borderLeftColor: color } : styles.gap,
        isDraft && [styles.draft, { borderColor: color, backgroundColor: wash(color, 0.07) }],
        shape,
        room > TALL_LINES && styles.tall,
        (isSelected || isMarked) && styles.marked,
      ]}
    >
      {room > TALL_LINES ? (
        <StickyWords top={top + CANVAS_TOP} travel={(room - TALL_LINES) * line}>
          {content}
        </StickyWords>
      ) : (
        content
      )}
    </Touch>
  );
}, isSameBand);

const useStyles = themedStyles((colors) => ({
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: 8,
    justifyContent: 'center',
    borderRadius: 8,
    borderLeftWidth: 5,
  },
  gap: { ...hatched(colors.hairline), borderWidth: 1, borderLeftWidth: 1, paddingLeft: 12, borderColor: colors.edge },
  draft: { borderWidth: 1, borderLeftWidth: 1, borderStyle: 'dashed', paddingLeft: 12 },
  tall: { justifyContent: 'flex-start', paddingTop: PADDING },
  marked: { outlineWidth: 2, outlineOffset: -2, outlineStyle: 'solid', outlineColor: colors.plum },
}));
