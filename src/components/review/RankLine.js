import { StyleSheet } from 'react-native';
import { TARGET } from '../../theme';
import { Across, FILL } from '../common/Layout';
import { Meter } from '../common/Meter';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';

const INDENT = 16;
const DEEPEST = 4;

/** An entry of `rankBy` with its `value` in words, over a bar of its `share`. `details` stand at the bar's two ends. */
export function RankLine({ entry: { name, shortName = name, depth, color }, value, share, details = [], onPress }) {
  return (
    <Touch
      label={[name, value, ...details].join(', ')}
      onPress={onPress}
      style={[styles.line, { marginLeft: Math.min(depth, DEEPEST) * INDENT }]}
    >
      <Across>
        <Txt variant={depth ? 'body' : 'strong'} style={FILL}>
          {shortName}
        </Txt>
        <Txt variant={depth ? 'body' : 'strong'}>{value}</Txt>
      </Across>
      <Meter share={share} fill={color} height={depth ? 4 : 6} />
      {details.length > 0 && (
        <Across wrap style={styles.details}>
          {details.map((detail) => (
            <Txt key={detail} variant="small" color="muted">
              {detail}
            </Txt>
          ))}
        </Across>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TARGET, paddingVertical: 5, gap: 4, justifyContent: 'center' },
  details: { justifyContent: 'space-between', rowGap: 0 },
});
