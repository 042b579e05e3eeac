import { StyleSheet } from 'react-native';
import { ITEM_FILTERS, ITEM_SORTS } from '../../domain/itemList';
import { useFormat } from '../../hooks/useFormat';
import { Slab } from '../common/Card';
import { Chip } from '../common/Chip';
import { Across, Down } from '../common/Layout';
import { pickOption } from '../common/OptionSheet';
import { Txt } from '../common/Txt';

function Count({ count, title, color }) {
  return (
    <Down gap={0} accessible role="group" aria-label={`${title}: ${count}`} style={styles.count}>
      <Txt variant="heading" color={color}>
        {count}
      </Txt>
      <Txt variant="meta" color="onSlabMuted">
        {title}
      </Txt>
    </Down>
  );
}

/** The `totals` of all items, over the controls that change the list's `view`. */
export function ShelfHeader({ totals, view, onChange }) {
  const format = useFormat();
  const { t } = format;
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
    <Down gap={12}>
      <Slab>
        <Across wrap gap={16}>
          <Down gap={2} style={styles.prices}>
            <Txt variant="label" color="onSlabMuted">
              {t('item.totalActive')}
            </Txt>
            {totals.prices.map(({ amountMinor, currency }, index) => (
              <Txt key={currency} variant={index ? 'value' : 'headline'} color="onSlab">
                {format.money(amountMinor, currency)}
              </Txt>
            ))}
            {!totals.prices.length && <Txt color="onSlab">{t('item.noPrices')}</Txt>}
          </Down>
          <Count count={format.number(totals.active)} title={t('item.status.active')} color="slabGreen" />
          <Count count={format.number(totals.retired)} title={t('item.status.retired')} color="onSlab" />
        </Across>
      </Slab>
      <Across wrap gap={6} style={styles.controls}>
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
          style={styles.chip}
        />
      </Across>
    </Down>
  );
}

const styles = StyleSheet.create({
  prices: { flexGrow: 1, maxWidth: '100%' },
  count: { alignItems: 'center' },
  controls: { justifyContent: 'space-between' },
  chip: { paddingHorizontal: 11 },
  filters: { flexShrink: 1 },
});
