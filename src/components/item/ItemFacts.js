import { lifespanProgress } from '../../domain/itemFigures';
import { useFormat } from '../../hooks/useFormat';
import { useColors } from '../../theme';
import { Card } from '../common/Card';
import { FactTiles } from '../common/FactTiles';
import { Across, Down, FILL } from '../common/Layout';
import { Meter } from '../common/Meter';
import { Txt } from '../common/Txt';
import { lastUseOf, lifespanFill, monthsText, percentText } from './wording';

function Lifespan({ item, figures }) {
  const format = useFormat();
  const colors = useColors();
  const { t } = format;
  const progress = lifespanProgress(item, figures);
  const percent = progress && percentText(progress.share);
  return (
    <Card>
      <Across>
        <Down gap={2} style={FILL}>
          <Txt variant="label">{t('item.lifespan')}</Txt>
          <Txt variant="heading">{monthsText(item.lifespanMonths, t)}</Txt>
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
  const { daysOwned, usedSec, uses, isInUse } = figures;
  const { priceMinor, purchasedOn, earlierUseSec, earlierUses } = item;
  const lastUsedOn = lastUseOf(figures, format.zone);
  const lastUsed = isInUse ? t('item.inUse') : lastUsedOn && format.date(lastUsedOn);
  const facts = [
    { label: t('item.price'), value: priceMinor !== null && format.money(priceMinor, item.currency) },
    { label: t('item.purchasedOn'), value: purchasedOn && format.date(purchasedOn) },
    { label: t('item.daysOwned'), value: daysOwned && format.number(daysOwned) },
    {
      label: t('item.sorts.hours'),
      value: usedSec && format.duration(usedSec),
      detail: earlierUseSec > 0 && t('item.earlierShare', { length: format.duration(earlierUseSec) }),
    },
    {
      label: t('item.uses'),
      value: uses && format.number(uses),
      detail: earlierUses > 0 && t('item.earlierShare', { length: format.number(earlierUses) }),
    },
    { label: t('item.sorts.lastUsed'), value: lastUsed },
  ];
  return (
    <>
      <FactTiles facts={facts} />
      {item.lifespanMonths && <Lifespan item={item} figures={figures} />}
    </>
  );
}
