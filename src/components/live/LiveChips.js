import { memo } from 'react';
import { EMOTION_FACES } from '../../domain/block';
import { runAction } from '../../hooks/actions';
import { useFormat } from '../../hooks/useFormat';
import { useStable } from '../../hooks/useStable';
import { addCompanion } from '../../services/habits';
import { RADIUS, TARGET, themedStyles } from '../../theme';
import { ChipRail } from '../common/ChipRail';
import { Icon } from '../common/Icon';
import { Across } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { LINK_ICONS } from '../link/linkIcons';
import { editEmotion, editNote } from './quickSheets';

/** A slim capsule in a target of full height, so that the row adds little to the slab. */
function SlabChip({ icon, title, ...props }) {
  const styles = useStyles();
  return (
    <Touch style={styles.target} {...props}>
      <Across gap={5} style={styles.capsule}>
        {icon && <Icon name={icon} size={15} color="slabPlum" />}
        {title ? (
          <Txt variant="label" color="onSlab" lines={1} style={styles.title}>
            {title}
          </Txt>
        ) : null}
      </Across>
    </Touch>
  );
}

const describe = ({ entry, links }, format) =>
  entry ? `${entry.label} ${format.entry(entry)}`.trim() : format.list(links.map(({ name }) => name));

const Chips = memo(function Chips({ hasNote, emotion, companions, actions }) {
  const format = useFormat();
  const { t } = format;
  const face = EMOTION_FACES[emotion];
  // With suggestions beside them, these two give up their words.
  const titled = (key) => (companions.length ? '' : t(key));
  return (
    <ChipRail gutter={14} style={useStyles().rail}>
      <SlabChip
        icon={hasNote ? 'document-text' : 'create-outline'}
        title={titled('common.note')}
        label={t('live.note')}
        onPress={actions.editNote}
      />
      <SlabChip
        icon={face ? null : 'happy-outline'}
        title={face ?? titled('block.emotion')}
        label={t('live.emotion')}
        accessibilityHint={face && t(`emotions.${emotion}`)}
        onPress={actions.editEmotion}
      />
      {companions.map((companion) => {
        const words = describe(companion, format);
        return (
          <SlabChip
            key={words}
            icon={companion.entry ? 'wallet-outline' : LINK_ICONS[companion.links[0].kind]}
            title={words}
            label={t('live.add', { words })}
            onPress={() => actions.add(companion, words)}
          />
        );
      })}
    </ChipRail>
  );
});

/**
 * A note, an emotion and what usually goes with the live block, each stored at once. Until a switch is stored, the
 * suggestions still belong to the block before it.
 */
export function LiveChips({ live, present }) {
  const actions = useStable({
    editNote: () => editNote(live),
    editEmotion: () => editEmotion(live),
    add: (companion, words) => runAction(addCompanion, present.live.id, companion, words),
  });
  return (
    <Chips hasNote={Boolean(live.note)} emotion={live.emotion} companions={present.companions} actions={actions} />
  );
}

const useStyles = themedStyles((colors) => ({
  rail: { marginHorizontal: 0, marginTop: -8, marginBottom: 3 },
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  capsule: {
    minHeight: 30,
    paddingHorizontal: 11,
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.slabLine,
  },
  title: { maxWidth: 240, letterSpacing: 0 },
}));
