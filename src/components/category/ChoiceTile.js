import { useWindowDimensions, View } from 'react-native';
import { FONT, GUTTER, RADIUS, themedStyles } from '../../theme';
import { Icon } from '../common/Icon';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';

const NARROWEST_TILE = 80;

/** How many tiles stand side by side: four, or fewer on a narrow screen and with large text. */
export function useColumns() {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(2, Math.min(4, Math.floor((width - 2 * GUTTER) / (NARROWEST_TILE * fontScale))));
}

/** A picture over a name, in a grid of `columns`. With `isChosen` it is a radio button. `mark` is a corner icon. */
export function ChoiceTile({ columns, name, overline, detail, mark, isChosen, isFramed, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, { width: `${Math.floor(10000 / columns) / 100}%` }]}>
      <Touch
        role={isChosen === undefined ? 'button' : 'radio'}
        aria-checked={isChosen}
        accessibilityHint={detail}
        style={[styles.tile, isFramed && styles.framed, isChosen && styles.chosen]}
        {...props}
      >
        {children}
        {overline ? (
          <Txt variant="meta" color="muted" lines={1} style={styles.name}>
            {overline}
          </Txt>
        ) : null}
        <Txt variant="label" color="text" lines={4} style={styles.name}>
          {name}
        </Txt>
        {detail ? (
          <Txt variant="meta" color="plum" lines={1} style={styles.name}>
            {detail}
          </Txt>
        ) : null}
        {isChosen || mark ? (
          <Icon
            name={isChosen ? 'checkmark-circle' : mark}
            size={14}
            color={isChosen ? 'plum' : 'muted'}
            style={styles.mark}
          />
        ) : null}
      </Touch>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { padding: 2 },
  tile: {
    flexGrow: 1,
    paddingVertical: 5,
    alignItems: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  framed: { borderColor: colors.edge },
  chosen: { borderColor: colors.plum },
  name: { maxWidth: '100%', letterSpacing: 0, textAlign: 'center', fontFamily: FONT.semibold },
  mark: { position: 'absolute', top: 5, right: 6 },
}));
