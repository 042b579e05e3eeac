import { lifespanInUnits } from '../../domain/itemDraft';
import { lifespanProgress } from '../../domain/itemFigures';
import { dateAt } from '../../domain/zones';
import { useFormat } from '../../hooks/useFormat';
import { useColors } from '../../theme';
import { Card } from '../common/Card';
import { FactTiles } from '../common/FactTiles';
import { Across, Down, FILL } from '../common/Layout';
import { Meter } from '../common/Meter';
import { Txt } from '../common/Txt';
import { lifespanFill, percentText } from './wording';

function Lifespan({ item, figures }) {
  const format = useFormat();
  const colors = useColors();
  const { t } = format;
  const { unit, count } = lifespanInUnits(item.lifespanMonths);
  const progress = lifespanProgress(item, figures);
  const percent = progress && percentText(progress.share);
  return (
    <Card>
      <Across>
        <Down gap={2} style={FILL}>
          <Txt variant="label">{t('item.lifespan')}</Txt>
          <Txt variant="heading">{t(`item.lengths.${unit}`, { count })}</Txt>
        </Down>
        {progress && <Txt variant="heading">{percent}</Txt>}
      </Across>
      {progress && (
        <Meter
          height={8}
          share={progress.share}
          fill={colors[lifespanFill(item, progress)]}
          label={t('item.lifespanShare', { percent })}
        />
      )}
      <Txt variant="small" color="muted">
        {progress
          ? t('item.lifespanDays', {
              owned: figures.daysOwned,
              days: progress.days,
              date: format.date(progress.endsOn),
            })
          : t('item.lifespanNeedsDate')}
      </Txt>
    </Card>
  );
}

export function ItemFacts({ item, figures }) {
  const format = useFormat();
  const { t } = format;
  const { daysOwned, usedSec, lastSec, isInUse } = figures;
  const { priceMinor, purchasedOn, earlierUseSec, usage } = item;
  const lastUsed = isInUse ? t('item.inUse') : lastSec !== null && format.date(dateAt(lastSec, format.zone));
  const facts = [
    { label: t('item.price'), value: priceMinor !== null && format.money(priceMinor, item.currency) },
    { label: t('item.purchasedOn'), value: purchasedOn && format.date(purchasedOn) },
    { label: t('item.daysOwned'), value: daysOwned && format.number(daysOwned) },
    {
      label: t('item.sorts.hours'),
      value: usedSec && format.duration(usedSec),
      detail: earlierUseSec > 0 && t('item.earlierShare', { length: format.duration(earlierUseSec) }),
    },
    { label: t('item.uses'), value: usage.runs && format.number(usage.runs) },
    { label: t('item.sorts.lastUsed'), value: lastUsed },
  ];
  return (
    <>
      <FactTiles facts={facts} />
      {item.lifespanMonths && <Lifespan item={item} figures={figures} />}
    </>
  );
}
