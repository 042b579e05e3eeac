import { RATES, foreignUpkeep, leadingRateOf, rateOf } from '../../domain/itemFigures';
import { runAction } from '../../hooks/actions';
import { useFormat } from '../../hooks/useFormat';
import { saveLeadingRate } from '../../services/items';
import { themedStyles } from '../../theme';
import { Button } from '../common/Button';
import { Slab } from '../common/Card';
import { Across, Down } from '../common/Layout';
import { pickOption } from '../common/OptionSheet';
import { Txt } from '../common/Txt';
import { balanceOf, rateText } from './wording';

function Figure({ label, value, isLeading, isGain }) {
  const styles = useStyles();
  return (
    <Down gap={2} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
      <Txt variant="label" color="onSlabMuted">
        {label}
      </Txt>
      <Txt variant={isLeading ? 'figure' : 'value'} color={isGain && isLeading ? 'slabGreen' : 'onSlab'}>
        {value}
      </Txt>
    </Down>
  );
}

/** How the net cost adds up, and what is left out of it. */
function asidesOf(item, { netMinor, upkeepMinor }, format) {
  const { t } = format;
  const money = (amountMinor) => format.money(Math.abs(amountMinor), item.currency);
  const term = (key, amountMinor) =>
    amountMinor && `${amountMinor < 0 ? '−' : '+'}\u00a0${t(key, { amount: money(amountMinor) })}`;
  const terms = [term('item.sum.upkeep', upkeepMinor), term('item.sum.resale', -item.resaleMinor)].filter(Boolean);
  const apart = foreignUpkeep(item).map(({ amountMinor, currency }) => format.money(amountMinor, currency));
  return [
    netMinor === null
      ? t('item.needsPrice')
      : terms.length && [t('item.sum.price', { amount: money(item.priceMinor) }), ...terms].join(' '),
    apart.length && t('item.sum.apart', { amounts: format.list(apart) }),
  ].filter(Boolean);
}

/** What the item comes to by the use, the hour and the day, the leading one first, and the net cost behind them. */
export function CostSlab({ item, figures }) {
  const styles = useStyles();
  const format = useFormat();
  const { t } = format;
  const { netMinor, upkeepMinor } = figures;
  if (netMinor === null && !upkeepMinor && !foreignUpkeep(item).length) return null;

  const balance = balanceOf(figures);
  const leadingRate = leadingRateOf(item, figures);
  const rateFigure = (rate) => ({
    label: t(`item.${balance}.${rate}`),
    value: rateText(rateOf(figures, rate), item.currency, format),
  });
  const total =
    netMinor === null
      ? { label: t('item.upkeep.title'), value: upkeepMinor && format.money(upkeepMinor, item.currency) }
      : { label: t(`item.${balance}.net`), value: format.money(Math.abs(netMinor), item.currency) };
  const rates = [...new Set([leadingRate, ...RATES])].filter(Boolean);
  const [leading, ...others] = [...rates.map(rateFigure), total].filter(({ value }) => value);

  async function chooseRate() {
    const options = RATES.map((rate) => {
      const { label, value } = rateFigure(rate);
      return { value: rate, title: label, detail: value ?? t(`item.needs.${rate}`) };
    });
    const rate = await pickOption({ title: t('item.showFirst'), options, value: item.leadingRate ?? leadingRate });
    if (rate) await runAction(saveLeadingRate, item.id, rate);
  }

  return (
    <Slab>
      <Across wrap>
        {leading && <Figure isLeading isGain={netMinor < 0} {...leading} />}
        {leadingRate && (
          <Button small kind="onSlab" title={t('item.change')} label={t('item.changeLeading')} onPress={chooseRate} />
        )}
      </Across>
      {others.length > 0 && (
        <Across wrap gap={12} style={styles.others}>
          {others.map((figure) => (
            <Figure key={figure.label} {...figure} />
          ))}
        </Across>
      )}
      {asidesOf(item, figures, format).map((words) => (
        <Txt key={words} variant="small" color="onSlabMuted">
          {words}
        </Txt>
      ))}
    </Slab>
  );
}

const useStyles = themedStyles((colors) => ({
  figure: { flexGrow: 1 },
  others: { marginTop: 6, paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.slabLine },
}));
