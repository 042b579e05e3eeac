import { StyleSheet } from 'react-native';
import { kindIcon } from '../../domain/itemKinds';
import { ITEM_FILTERS, ITEM_SORTS, filterItems, totalItems, totalKinds } from '../../domain/itemList';
import { useFormat } from '../../hooks/useFormat';
import { useOwner } from '../../store/session';
import { Button } from '../common/Button';
import { Slab } from '../common/Card';
import { Chip } from '../common/Chip';
import { Across, Down } from '../common/Layout';
import { pickOption } from '../common/OptionSheet';
import { Txt } from '../common/Txt';

const EVERY_KIND = 'all';

/** What the items that are `shown` cost to buy, beside the choice of kind, which lists each kind's total. */
export function ShelfTotals({ rows, shown, view, onChange }) {
  const format = useFormat();
  const { t } = format;
  const { currency } = useOwner();
  const pricesOf = ({ prices }) => prices.map((price) => format.money(price.amountMinor, price.currency));
  const iconOf = (kind) => (kind === EVERY_KIND ? 'apps-outline' : kindIcon(kind));
  const [usualPrice, ...otherPrices] = pricesOf(totalItems(shown, currency));
  const shownKind = view.kind ?? EVERY_KIND;

  async function chooseKind() {
    const ofStatus = filterItems(rows, { status: view.status });
    const totals = [{ kind: EVERY_KIND, ...totalItems(ofStatus, currency) }, ...totalKinds(ofStatus, currency)];
    const options = totals.map((total) => ({
      value: total.kind,
      icon: iconOf(total.kind),
      title: t(`item.kinds.${total.kind}`),
      detail: [t('item.count', { count: total.count }), ...pricesOf(total)].join(' · '),
    }));
    const kind = await pickOption({ title: t('item.byKind'), options, value: shownKind });
    if (kind) onChange({ kind: kind === EVERY_KIND ? null : kind });
  }

  return (
    <Slab style={styles.slab}>
      <Across wrap>
        <Down gap={0} style={styles.prices}>
          <Txt variant="meta" color="onSlabMuted">
            {t(`item.totals.${view.status}`, { count: shown.length })}
          </Txt>
          <Txt variant={usualPrice ? 'title' : 'body'} color="onSlab">
            {usualPrice ?? t('item.noPrices')}
          </Txt>
          {otherPrices.length > 0 && <Txt color="onSlab">{otherPrices.join(' · ')}</Txt>}
        </Down>
        <Button
          small
          kind="onSlab"
          icon={iconOf(shownKind)}
          title={t(`item.kinds.${shownKind}`)}
          label={t('item.shownKind', { kind: t(`item.kinds.${shownKind}`) })}
          onPress={chooseKind}
        />
      </Across>
    </Slab>
  );
}

/** The controls that change the list's `view`. */
export function ShelfControls({ view, onChange }) {
  const { t } = useFormat();
  const sortTitle = t(`item.sorts.${view.sort}`);
  const direction = t(`item.order.${view.isReversed ? 'rising' : 'falling'}`);

  async function chooseSort() {
    const options = ITEM_SORTS.map((value) => ({
      value,
      title: t(`item.sorts.${value}`),
      detail: value === view.sort ? t('item.order.flip', { direction }) : null,
    }));
    const sort = await pickOption({ title: t('item.sortBy'), options, value: view.sort });
    if (sort) onChange({ sort, isReversed: sort === view.sort && !view.isReversed });
  }

  return (
    <Across gap={6} style={styles.controls}>
      <Across wrap gap={6} role="radiogroup" aria-label={t('item.statusLabel')} style={styles.filters}>
        {ITEM_FILTERS.map((status) => (
          <Chip
            key={status}
            title={t(`item.status.${status}`)}
            isChosen={status === view.status}
            onPress={() => onChange({ status })}
            style={styles.chip}
          />
        ))}
      </Across>
      <Chip
        icon={view.isReversed ? 'arrow-up' : 'arrow-down'}
        title={sortTitle}
        label={t('item.sortedBy', { sort: sortTitle, direction })}
        onPress={chooseSort}
        style={[styles.chip, styles.sort]}
      />
    </Across>
  );
}

const styles = StyleSheet.create({
  prices: { flexGrow: 1, maxWidth: '100%' },
  slab: { paddingVertical: 10, paddingRight: 10 },
  controls: { justifyContent: 'space-between' },
  chip: { paddingHorizontal: 11 },
  filters: { maxWidth: '70%' },
  sort: { flexShrink: 1, paddingHorizontal: 8 },
});
