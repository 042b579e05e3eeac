import { View } from 'react-native';
import { RADIUS, TARGET, themedStyles } from '../../theme';
import { Touch } from './Touch';
import { Txt } from './Txt';

/** Switches between views of one screen. `options` are { value, title }. */
export function Segmented({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touch
            key={option.value}
            role="tab"
            label={option.title}
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Txt variant="strong" color={isChosen ? 'onAccent' : 'muted'} lines={1}>
              {option.title}
            </Txt>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Large text goes on to a second line, since a cut name says nothing.
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: TARGET / 2, backgroundColor: colors.well },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TARGET,
    minWidth: TARGET,
    paddingHorizontal: 6,
    borderRadius: RADIUS.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { backgroundColor: colors.plum },
}));
