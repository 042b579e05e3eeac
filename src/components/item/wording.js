// An item's figures in words, the same on its card and on its page.
import { isRetired } from '../../domain/itemFigures';

/** A rate without its sign, or null. One that would round to nothing is shown as under the smallest coin. */
export function rateText(rateMinor, currency, format) {
  if (rateMinor === null) return null;
  const size = Math.abs(rateMinor);
  return size > 0 && size < 0.5 ? `< ${format.money(1, currency)}` : format.money(size, currency);
}

/** An item sold for more than it cost has a gain, which is named as one and not shown as a negative cost. */
export const balanceOf = ({ netMinor }) => (netMinor < 0 ? 'gain' : 'cost');

/** The props of its Badge. */
export function statusBadge(item, figures, t) {
  if (isRetired(item)) return { title: t('item.status.retired'), color: 'muted' };
  return figures.isInUse
    ? { title: t('item.inUse'), color: 'plum' }
    : { title: t('item.status.active'), color: 'green' };
}

export const percentText = (share) => `${Math.floor(share * 100 + 1e-9)}%`;

export const lifespanFill = (item, { share }) => (isRetired(item) ? 'outline' : share > 1 ? 'orangeFill' : 'greenFill');
