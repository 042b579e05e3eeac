import { EMOTION_FACES } from '../../domain/block';
import { useFormat } from '../../hooks/useFormat';
import { RADIUS, themedStyles, wash } from '../../theme';
import { Field } from '../common/Field';
import { Icon } from '../common/Icon';
import { Across } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';

const EMOTIONS = [null, -2, -1, 0, 1, 2];

/** None, and five faces. Tapping the chosen face again clears it. */
export function EmotionField({ value, onChange }) {
  const styles = useStyles();
  const { t } = useFormat();
  function cell(emotion) {
    const isChosen = emotion === value;
    const title = t(emotion === null ? 'common.none' : `emotions.${emotion}`);
    return (
      <Touch
        key={emotion}
        role="radio"
        label={title}
        aria-checked={isChosen}
        onPress={() => onChange(isChosen ? null : emotion)}
        style={[styles.cell, isChosen && (emotion === null ? styles.none : styles.chosen)]}
      >
        <Txt variant="headline" allowFontScaling={false}>
          {emotion === null ? <Icon name="remove-outline" size={22} color="muted" /> : EMOTION_FACES[emotion]}
        </Txt>
        <Txt variant="meta" color={isChosen ? 'text' : 'muted'} lines={1}>
          {title}
        </Txt>
      </Touch>
    );
  }
  return (
    <Field label={t('block.emotion')}>
      <Across gap={0} role="radiogroup" aria-label={t('block.emotion')} style={styles.strip}>
        {EMOTIONS.map(cell)}
      </Across>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    padding: 4,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  cell: {
    flex: 1,
    paddingVertical: 4,
    alignItems: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  none: { backgroundColor: colors.well },
  chosen: { borderColor: colors.plum, backgroundColor: wash(colors.plum) },
}));
