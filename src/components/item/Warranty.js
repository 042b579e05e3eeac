import { daysApart } from '../../domain/dates';
import { isRetired, warrantyEndOf } from '../../domain/itemFigures';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../common/Card';
import { Field } from '../common/Field';
import { IconDisc } from '../common/IconDisc';
import { Across, Down, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';
import { PhotoStrip } from '../photo/PhotoStrip';
import { monthsText } from './wording';

function describeWarranty(item, format) {
  const { t, today } = format;
  const endsOn = warrantyEndOf(item);
  if (!endsOn) {
    const length = item.warrantyMonths && monthsText(item.warrantyMonths, t);
    return length && { title: t('item.cover.length', { length }), detail: t('item.cover.needsDate') };
  }
  const date = format.date(endsOn);
  if (endsOn < today) return { title: t('item.cover.ended', { date }) };
  if (isRetired(item)) return { title: t('item.cover.until', { date }) };
  const count = daysApart(today, endsOn);
  const detail = count ? t('item.cover.left', { date, count }) : t('item.cover.lastDay');
  return { title: t('item.cover.holds'), detail, holds: true };
}

/** Whether the warranty still holds, over the receipts that a claim would need. */
export function Warranty({ item }) {
  const format = useFormat();
  const warranty = describeWarranty(item, format);
  if (!warranty && !item.receipts.length) return null;
  return (
    <Card>
      {warranty && (
        <Across
          gap={12}
          accessible
          role="group"
          aria-label={[warranty.title, warranty.detail].filter(Boolean).join(', ')}
        >
          <IconDisc
            name={warranty.holds ? 'shield-checkmark-outline' : 'shield-outline'}
            color={warranty.holds ? 'green' : 'muted'}
          />
          <Down gap={0} style={FILL}>
            <Txt variant="value">{warranty.title}</Txt>
            {warranty.detail ? <Txt color="muted">{warranty.detail}</Txt> : null}
          </Down>
        </Across>
      )}
      {item.receipts.length > 0 && (
        <Field label={format.t('item.receipts')}>
          <PhotoStrip photos={item.receipts} />
        </Field>
      )}
    </Card>
  );
}
