import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { excerptOf, textOf } from '../../domain/excerpts';
import { partWithin } from '../../domain/spans';
import { dateAt } from '../../domain/zones';
import { useFormat } from '../../hooks/useFormat';
import { excerptBlock } from '../../i18n/blockSummary';
import { chooseDay } from '../../store/selectedDay';
import { useTicker } from '../../store/ticker';
import { RADIUS, TARGET } from '../../theme';
import { openBlock } from '../block/openBlock';
import { CategoryIcon } from '../category/CategoryIcon';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Across, FILL } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { Excerpt } from './Excerpt';

/** Its length, or where it crosses the edge of the list's dates, the part that counts and the whole. */
function lengthWithin(block, span, nowSec, format) {
  const part = partWithin(block, span, nowSec);
  const whole = format.length(block, nowSec);
  if (part.startSec === block.startSec && part.endSec === block.endSec) return whole;
  return format.t('blockList.part', { part: format.length(part, nowSec), whole });
}

function showDay(sec, zone) {
  chooseDay(dateAt(sec, zone), sec);
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

/** A block away from its day, so with its date. `page` is the one of `loadBlockPage` that holds it. */
export const ListedBlock = memo(function ListedBlock({ block, page, category }) {
  const format = useFormat();
  const length = useTicker((ticker) => lengthWithin(block, page.span, ticker.coarseSec, format));
  const when = format.datedSpan(block, 'medium');
  const { note, details } = excerptBlock(block, page, format);
  const countedFromSec = Math.max(block.startSec, page.span.startSec);
  return (
    <Card flush style={styles.card}>
      <Touch
        label={[category.title, when, length, textOf(note), textOf(details)].filter(Boolean).join(', ')}
        onPress={() => openBlock(block)}
        style={styles.words}
      >
        <Across>
          <CategoryIcon category={category} />
          <Txt variant="value" lines={1} style={FILL}>
            <Excerpt pieces={excerptOf(category.title, page.words, { isWhole: true })} />
          </Txt>
          <Txt variant="strong" style={styles.length}>
            {length}
          </Txt>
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
      <IconButton
        icon="today-outline"
        size={20}
        color="plum"
        label={format.t('blockList.showDay', { date: format.date(dateAt(countedFromSec, format.zone)) })}
        onPress={() => showDay(countedFromSec, format.zone)}
        style={styles.day}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: 8, paddingVertical: 0, borderRadius: RADIUS.tile, flexDirection: 'row' },
  words: { flex: 1, minWidth: 0, paddingVertical: 12, paddingLeft: 16, gap: 2 },
  length: { maxWidth: '55%', textAlign: 'right' },
  day: { width: TARGET + 4, marginTop: 1 },
});
