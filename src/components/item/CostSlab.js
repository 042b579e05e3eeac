import { foreignUpkeep } from '../../domain/itemFigures';
import { useFormat } from '../../hooks/useFormat';
import { themedStyles } from '../../theme';
import { Slab } from '../common/Card';
import { Across, Down } from '../common/Layout';
import { Txt } from '../common/Txt';
import { balanceOf, rateText } from './wording';

function Figure({ label, value, variant = 'heading', color = 'onSlab' }) {
  const styles = useStyles();
  if (!value) return null;
  return (
    <Down gap={2} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
      <Txt variant="label" color="onSlabMuted">
        {label}
      </Txt>
      <Txt variant={variant} color={color}>
        {value}
      </Txt>
    </Down>
  );
}

/** What the item has really cost, how that adds up, and what it comes to by the day and by the hour. */
export function CostSlab({ item, figures }) {
  const styles = useStyles();
  const format = useFormat();
  const { t } = format;
  const { netMinor, upkeepMinor, perDayMinor, perHourMinor } = figures;
  const money = (amountMinor) => format.money(Math.abs(amountMinor), item.currency);
  const term = (key, amountMinor) =>
    amountMinor && `${amountMinor < 0 ? '−' : '+'}\u00a0${t(key, { amount: money(amountMinor) })}`;
  const terms = [term('item.sum.upkeep', upkeepMinor), term('item.sum.resale', -item.resaleMinor)].filter(Boolean);
  const apart = foreignUpkeep(item).map(({ amountMinor, currency }) => format.money(amountMinor, currency));
  const balance = balanceOf(figures);
  const aside = (words) => (
    <Txt variant="small" color="onSlabMuted">
      {words}
    </Txt>
  );
  if (netMinor === null && !upkeepMinor && !apart.length) return null;

  return (
    <Slab>
      {netMinor === null ? (
        <>
          <Figure
            label={t('item.upkeep.title')}
            value={upkeepMinor && format.money(upkeepMinor, item.currency)}
            variant="figure"
          />
          {aside(t('item.needsPrice'))}
        </>
      ) : (
        <>
          <Figure
            label={t(`item.${balance}.net`)}
            value={money(netMinor)}
            variant="figure"
            color={netMinor < 0 ? 'slabGreen' : 'onSlab'}
          />
          {terms.length > 0 && aside([t('item.sum.price', { amount: money(item.priceMinor) }), ...terms].join(' '))}
        </>
      )}
      {apart.length > 0 && aside(t('item.sum.apart', { amounts: format.list(apart) }))}
      {(perDayMinor !== null || perHourMinor !== null) && (
        <Across wrap style={styles.rates}>
          <Figure label={t(`item.${balance}.perDay`)} value={rateText(perDayMinor, item.currency, format)} />
          <Figure label={t(`item.${balance}.perHour`)} value={rateText(perHourMinor, item.currency, format)} />
        </Across>
      )}
    </Slab>
  );
}

const useStyles = themedStyles((colors) => ({
  figure: { flexGrow: 1, minWidth: '45%' },
  rates: { marginTop: 6, paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.slabLine },
}));
