import { StyleSheet } from 'react-native';
import { RATES, isRetired, itemFigures, leadingRateOf, leftToMatch, rateOf } from '../../domain/itemFigures';
import { runAction } from '../../hooks/actions';
import { usePresent } from '../../hooks/items';
import { useFormat } from '../../hooks/useFormat';
import { saveSuccessor } from '../../services/itemTies';
import { Card } from '../common/Card';
import { ask } from '../common/Dialog';
import { IconButton } from '../common/IconButton';
import { Across, Down, FILL } from '../common/Layout';
import { Row } from '../common/Row';
import { Txt } from '../common/Txt';
import { openItem } from './itemRoutes';
import { ratePhrase, rateText } from './wording';

/** Lines of { label, cells }, with a cell for each of the `pair`. One that neither has is left out. */
function compare(pair, format) {
  const { t } = format;
  const amountCell =
    (amountOf) =>
    ({ item, figures }) => {
      const amount = rateText(amountOf(figures), item.currency, format);
      return amount && figures.netMinor < 0 ? t('item.succession.gain', { amount }) : amount;
    };
  return [
    [t('item.cost.net'), amountCell(({ netMinor }) => netMinor)],
    [t('item.daysOwned'), ({ figures }) => figures.daysOwned && format.number(figures.daysOwned)],
    ...RATES.map((rate) => [t(`item.cost.${rate}`), amountCell((figures) => rateOf(figures, rate))]),
  ]
    .map(([label, cellOf]) => ({ label, cells: pair.map(cellOf) }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** Whether the new one has become as cheap as the old one was, or what it would take. */
function verdictOf([older, newer], format) {
  const rate = leadingRateOf(newer.item, newer.figures);
  const count = rate && leftToMatch(older, newer, rate);
  const target = ratePhrase(older, rate, format);
  if (count === 0) return format.t('item.succession.matched', { target });
  return count && !isRetired(newer.item) ? format.t(`item.succession.left.${rate}`, { count, target }) : null;
}

function Line({ label, cells, variant = 'strong', ...props }) {
  return (
    <Across {...props}>
      <Txt color="muted" style={FILL}>
        {label}
      </Txt>
      {cells.map((cell, index) => (
        <Txt key={index} variant={variant} style={styles.cell}>
          {cell || '–'}
        </Txt>
      ))}
    </Across>
  );
}

/** An item's costs beside those of the one that it replaced, or that replaced it. `other` is the one not on this page. */
export function Succession({ older, newer, other }) {
  const format = useFormat();
  const { t } = format;
  const present = usePresent();
  const pair = [older, newer].map((item) => ({ item, figures: itemFigures(item, present) }));
  const verdict = verdictOf(pair, format);

  async function unlink() {
    const title = t('item.succession.unlinkTitle', { older: older.name, newer: newer.name });
    const actions = [{ title: t('item.succession.unlink') }];
    if (await ask({ title, message: t('item.succession.unlinkMessage'), actions })) {
      await runAction(saveSuccessor, older.id, null);
    }
  }

  return (
    <Card flush>
      <Row
        icon="swap-horizontal"
        title={t(other === older ? 'item.succession.replaced' : 'item.succession.replacedBy', { name: other.name })}
        onPress={() => openItem(other.id)}
        action={
          <IconButton icon="close" size={18} color="muted" label={t('item.succession.unlink')} onPress={unlink} />
        }
      />
      <Down gap={6} style={styles.table}>
        <Line aria-hidden variant="label" cells={[t('item.succession.older'), t('item.succession.newer')]} />
        {compare(pair, format).map(({ label, cells }) => {
          const [before, after] = cells.map((cell) => cell || t('common.none'));
          const spoken = t('item.succession.spoken', { label, before, after });
          return <Line key={label} accessible role="group" aria-label={spoken} label={label} cells={cells} />;
        })}
        {verdict ? <Txt color="plum">{verdict}</Txt> : null}
      </Down>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: 16, paddingBottom: 14 },
  cell: { width: '28%', textAlign: 'right' },
});
