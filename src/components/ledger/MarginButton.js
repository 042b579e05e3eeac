import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { RADIUS, TARGET, themedStyles } from '../../theme';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';

export const GUTTER_WIDTH = 58;

const INKS = { plain: 'text', held: 'onAccent', gap: 'orange' };

/** The style that centres a MarginButton on the height `top` of the timeline. */
export const marginPlace = (top, isRaised) => ({
  position: 'absolute',
  top: top - TARGET / 2,
  left: 0,
  width: GUTTER_WIDTH,
  zIndex: isRaised ? 1 : 0,
});

/** A few characters in the timeline's left margin. `look` is a key of INKS. */
export function MarginButton({ text, look, ...props }) {
  const styles = useStyles();
  return (
    <Touch style={styles.target} {...props}>
      <View style={[styles.pill, styles[look]]}>
        <Txt variant="meta" color={INKS[look]} lines={1} maxFontSizeMultiplier={1.2}>
          {text}
        </Txt>
      </View>
    </Touch>
  );
}

/** Stands for a gap that is too short to be tapped. */
export function GapButton({ segment, top, onPress }) {
  const { t, length, span } = useFormat();
  return (
    <View style={marginPlace(top)}>
      <MarginButton
        text={length(segment)}
        label={t('ledger.backfill.title', { span: span(segment) })}
        look="gap"
        onPress={() => onPress(segment)}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { height: TARGET, alignItems: 'center', justifyContent: 'center' },
  pill: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  plain: { borderColor: colors.outline },
  held: { backgroundColor: colors.plum, borderColor: colors.plum, transform: [{ scale: 1.15 }] },
  gap: { borderColor: colors.orange, borderStyle: 'dashed' },
}));
