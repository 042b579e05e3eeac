import { useState } from 'react';
import { lifeEvents } from '../../domain/itemFigures';
import { useFormat } from '../../hooks/useFormat';
import { openBlock } from '../block/openBlock';
import { Card } from '../common/Card';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { Txt } from '../common/Txt';
import { editRetirement } from './Retirement';
import { editUpkeep } from './UpkeepSheet';

const UPKEEP_AT_FIRST = 8;
const UPKEEP_PER_TAP = 30;

const MARKS = {
  bought: { name: 'bag-handle-outline', color: 'green' },
  firstUsed: { name: 'play-outline', color: 'plum' },
  upkeep: { name: 'construct-outline', color: 'orange' },
  retired: { name: 'archive-outline', color: 'muted' },
};

function describe({ kind, entry }, item, format) {
  const { t } = format;
  const money = (amountMinor) => (amountMinor === null ? null : format.money(amountMinor, item.currency));
  if (kind === 'bought') {
    const onPress = item.purchaseBlockId ? () => openBlock({ id: item.purchaseBlockId }) : undefined;
    return { title: t('item.bought'), value: money(item.priceMinor), onPress };
  }
  if (kind === 'firstUsed') return { title: t('item.firstUsed') };
  if (kind === 'retired') {
    const reason = item.retireReason && t(`item.reasons.${item.retireReason}`);
    return {
      title: reason ? t('item.retiredFor', { reason }) : t('item.status.retired'),
      value: item.resaleMinor !== null && `+${money(item.resaleMinor)}`,
      onPress: () => editRetirement(item),
    };
  }
  return {
    title: entry.label || t('item.upkeep.title'),
    value: entry.direction === 'income' ? format.entry(entry) : format.money(entry.amountMinor, entry.currency),
    onPress: () => editUpkeep(item, entry),
  };
}

/** Bought, first used, each upkeep, retired. The purchase opens its expense's block. Of a long run of upkeep, the oldest is folded away. */
export function LifeStory({ item }) {
  const format = useFormat();
  const [shownUpkeep, setShownUpkeep] = useState(UPKEEP_AT_FIRST);
  const folded = new Set(item.entries.slice(0, -shownUpkeep));
  const events = lifeEvents(item, format.zone).filter(({ entry }) => !folded.has(entry) || entry === item.entries[0]);
  if (!events.length) return <Txt color="muted">{format.t('item.noLife')}</Txt>;
  return (
    <Card flush>
      {events.map((event) =>
        folded.has(event.entry) ? (
          <Row
            key="folded"
            leading={<IconDisc name="ellipsis-vertical" color="muted" size={36} />}
            title={format.t('item.upkeep.earlier', { count: folded.size })}
            onPress={() => setShownUpkeep(shownUpkeep + UPKEEP_PER_TAP)}
          />
        ) : (
          <Row
            key={event.entry?.id ?? event.kind}
            leading={<IconDisc {...MARKS[event.kind]} size={36} />}
            detail={event.date && format.date(event.date)}
            {...describe(event, item, format)}
          />
        ),
      )}
    </Card>
  );
}
