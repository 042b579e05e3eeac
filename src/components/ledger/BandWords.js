import { StyleSheet, View } from 'react-native';
import { TYPE } from '../../theme';
import { Icon } from '../common/Icon';
import { Txt } from '../common/Txt';

export const LINE_HEIGHT = 16;
export const SQUEEZED_LINE_HEIGHT = 11;
const NOTE_LINES = 2;
const TIMES_SHARE = 0.72;
// All that lies beside a band's words on the screen, and the most of a name that its length gives way to.
const BESIDE_WORDS = 128;
const NAME_CLAIM = 84;

/** A guess, since measuring would draw every band twice. Chinese characters are square. */
const widthOf = (text, size) => (text.length + text.replace(/[^\u4e00-\u9fff]/g, '').length) * size * 0.52;

function fitsHeading({ name, face }, times, { screenWidth, fontScale }) {
  const free = (screenWidth - BESIDE_WORDS) / fontScale;
  const claim = Math.min(widthOf(`${name} ${face ?? ''}`, TYPE.strong.fontSize), NAME_CLAIM);
  return widthOf(times, TYPE.small.fontSize) <= Math.min(free * TIMES_SHARE, free - claim);
}

/** As many of `describeSegment`'s words as fit in `room` lines. With no room for one, a line of small print. */
export function BandWords({ words, room, isSelected, ...screen }) {
  const { name, color, times, duration, continues, note, details, face, photoCount } = words;
  const whole = `${times} · ${duration}`;
  // On a narrow screen the length moves down a line, so that the times are never cut.
  const fits = fitsHeading(words, whole, screen);
  const extras = [!fits && duration, continues, details, note].filter(Boolean);
  const lines = room > extras.length ? extras : [extras.join(' · ')].slice(0, Math.max(0, room - 1));
  const squeezed = !room && styles.squeezed;
  return (
    <>
      <View style={styles.heading}>
        {isSelected !== undefined && (
          <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={room ? 15 : 10} />
        )}
        <Txt variant="strong" color={color ? 'text' : 'muted'} lines={1} style={[styles.name, squeezed]}>
          {face && room ? `${name} ${face}` : name}
        </Txt>
        {photoCount > 0 && room > 0 && <Icon name="image-outline" size={13} />}
        <Txt variant="small" color={color ? 'soft' : 'muted'} lines={1} style={[styles.times, squeezed]}>
          {fits ? whole : times}
        </Txt>
      </View>
      {lines.map((line, position) => (
        <Txt
          key={position}
          variant="small"
          color="soft"
          lines={line === note ? Math.min(room - lines.length, NOTE_LINES) : 1}
        >
          {line}
        </Txt>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1, lineHeight: LINE_HEIGHT },
  // A long name gives way to the times.
  times: { flexGrow: 1, flexShrink: 0, maxWidth: `${TIMES_SHARE * 100}%`, marginLeft: 'auto', textAlign: 'right' },
  squeezed: { fontSize: 10, lineHeight: SQUEEZED_LINE_HEIGHT + 1 },
});
