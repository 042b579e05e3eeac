import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { excerptOf, textOf } from '../../domain/excerpts';
import { isLive, partWithin } from '../../domain/spans';
import { dateAt } from '../../domain/zones';
import { useFormat } from '../../hooks/useFormat';
import { excerptBlock } from '../../i18n/blockSummary';
import { chooseDay } from '../../store/selectedDay';
import { useTicker } from '../../store/ticker';
import { RADIUS, TARGET } from '../../theme';
import { openBlock } from '../block/openBlock';
import { CategoryIcon } from '../category/CategoryIcon';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Across, FILL } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { Excerpt } from './Excerpt';

function showDay(sec, zone) {
  chooseDay(dateAt(sec, zone), sec);
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

/**
 * A block away from its day, so with its date. `page` is the one of `loadBlockPage` that holds it. With `isTicked` it
 * is a checkbox, and `ticking` has the actions of `useTicks`.
 */
export const ListedBlock = memo(function ListedBlock({ block, page, category, isTicked, ticking }) {
  const format = useFormat();
  const nowSec = useTicker((ticker) => (isLive(block) ? ticker.coarseSec : block.endSec));
  // Where it crosses the edge of the list's dates, its length is the part that counts.
  const part = partWithin(block, page.span, nowSec);
  const [length, whole] = [part, block].map((span) => format.length(span, nowSec));
  const times = format.datedSpan(block, 'medium');
  const when = length === whole ? times : `${times} · ${format.t('blockList.inAll', { whole })}`;
  const { note, details } = excerptBlock(block, page, format);
  const isCheckbox = isTicked !== undefined;
  return (
    <Card flush style={styles.card}>
      <Touch
        label={[category.title, when, length, textOf(note), textOf(details)].filter(Boolean).join(', ')}
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isTicked}
        onPress={() => (isCheckbox ? ticking.toggle(block.id) : openBlock(block))}
        onLongPress={() => ticking.reach(block.id)}
        style={styles.words}
      >
        <Across>
          <CategoryIcon category={category} />
          <Txt variant="value" lines={1} style={FILL}>
            <Excerpt pieces={excerptOf(category.title, page.words, { isWhole: true })} />
          </Txt>
          <Txt variant="strong">{length}</Txt>
        </Across>
        <Txt color="muted">{when}</Txt>
        {note.length > 0 && (
          <Txt lines={2}>
            <Excerpt pieces={note} />
          </Txt>
        )}
        {details.length > 0 && (
          <Txt variant="small" color="muted" lines={2}>
            <Excerpt pieces={details} />
          </Txt>
        )}
      </Touch>
      {isCheckbox ? (
        <View style={styles.tick}>
          <Icon name={isTicked ? 'checkbox' : 'square-outline'} size={24} color={isTicked ? 'plum' : 'outline'} />
        </View>
      ) : (
        <IconButton
          icon="today-outline"
          size={20}
          color="plum"
          label={format.t('blockList.showDay', { date: format.date(dateAt(part.startSec, format.zone)) })}
          onPress={() => showDay(part.startSec, format.zone)}
          style={styles.day}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: 8, paddingVertical: 0, borderRadius: RADIUS.tile },
  words: { paddingVertical: 12, paddingLeft: 16, paddingRight: TARGET + 4, gap: 2 },
  day: { position: 'absolute', top: 1, right: 2 },
  tick: { position: 'absolute', top: 11, right: 12, pointerEvents: 'none' },
});
