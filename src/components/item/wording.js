// An item's figures in words, the same in the list and on its page.
import { daysApart } from '../../domain/dates';
import { isRetired, rateOf } from '../../domain/itemFigures';
import { monthsInUnits } from '../../domain/lengths';
import { dateAt } from '../../domain/zones';

/** A rate without its sign, or null. One that would round to nothing is shown as under the smallest coin. */
export function rateText(rateMinor, currency, format) {
  if (rateMinor === null) return null;
  const size = Math.abs(rateMinor);
  return size > 0 && size < 0.5 ? `< ${format.money(1, currency)}` : format.money(size, currency);
}

/** An item sold for more than it cost has a gain, which is named as one and not shown as a negative cost. */
export const balanceOf = ({ netMinor }) => (netMinor < 0 ? 'gain' : 'cost');

/** `€0.92 a day`, or null. */
export function ratePhrase({ item, figures }, rate, format) {
  const amount = rate && rateText(rateOf(figures, rate), item.currency, format);
  return amount && format.t(`item.${balanceOf(figures)}.phrases.${rate}`, { amount });
}

/** The props of its Badge. */
export function statusBadge(item, figures, t) {
  if (isRetired(item)) return { title: t('item.status.retired'), color: 'muted' };
  return figures.isInUse
    ? { title: t('item.inUse'), color: 'plum' }
    : { title: t('item.status.active'), color: 'green' };
}

export const percentText = (share) => `${Math.floor(share * 100 + 1e-9)}%`;

export const lifespanFill = (item, { share }) => (isRetired(item) ? 'outline' : share > 1 ? 'orangeFill' : 'greenFill');

export function monthsText(months, t) {
  const { unit, count } = monthsInUnits(months);
  return t(`item.lengths.${unit}`, { count });
}

export const lastUseOf = ({ lastSec }, zone) => (lastSec === null ? null : dateAt(lastSec, zone));

export function warrantyEndingText(endsOn, { t, today }) {
  const count = daysApart(today, endsOn);
  return count ? t('item.concerns.warranty', { count }) : t('item.concerns.warrantyToday');
}

/** One of `listConcerns`, in a few words. */
export function concernText(concern, format) {
  const { t, today, zone } = format;
  const { reason, endsOn, plan } = concern;
  if (reason === 'warranty') return warrantyEndingText(endsOn, format);
  if (reason === 'upkeep') return t('item.concerns.upkeep', { label: plan.label });
  if (reason === 'lifespan') return t('item.concerns.lifespan');
  return t('item.concerns.unused', { count: daysApart(lastUseOf(concern, zone), today) });
}
