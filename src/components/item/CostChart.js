import { StyleSheet } from 'react-native';
import { chartedRateOf, costCurve } from '../../domain/costCurve';
import { addDays, daysApart } from '../../domain/dates';
import { firstUseOf } from '../../domain/itemFigures';
import { useScreenQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadUseStretches } from '../../services/itemUse';
import { LineChart } from '../chart/LineChart';
import { Card } from '../common/Card';
import { Down } from '../common/Layout';
import { Txt } from '../common/Txt';
import { lastUseOf, rateText } from './wording';

// Far enough from the ends for a date to fit under them.
const LABEL_PLACES = [0.17, 0.83];

function Curve({ item, figures, rate, firstDate, lastDate }) {
  const format = useFormat();
  const { t } = format;
  const { data: stretches = [], isPending } = useScreenQuery(loadUseStretches, item.id, firstDate, lastDate);
  // Holds its place, so that nothing moves under a finger when it comes.
  if (isPending) return <Card style={styles.waiting} />;
  const curve = costCurve(item, figures, rate, stretches);
  const amount = (rateMinor) => rateText(rateMinor, item.currency, format);
  const rates = curve.map(({ rateMinor }) => rateMinor);
  const [low, high] = [Math.min(...rates), Math.max(...rates)];
  if (curve.length < 2 || amount(low) === amount(high)) return null;

  const [first, last] = [curve[0], curve.at(-1)];
  const days = daysApart(first.date, last.date);
  const title = t(`item.curve.${rate}`);
  const summary = t('item.curve.summary', {
    from: amount(first.rateMinor),
    date: format.date(first.date),
    to: amount(last.rateMinor),
  });
  // The first use bears the whole price. On an even scale, all that follows would lie flat along the bottom.
  const heightOf = Math.log;
  return (
    <Card>
      <Down gap={2}>
        <Txt variant="label">{title}</Txt>
        <Txt variant="strong">{summary}</Txt>
      </Down>
      <LineChart
        summary={`${title}: ${summary}`}
        points={curve.map(({ date, rateMinor }) => ({
          at: daysApart(first.date, date) / days,
          value: heightOf(rateMinor),
        }))}
        ticks={[low, Math.sqrt(low * high), high].map((value) => ({ value: heightOf(value), label: amount(value) }))}
        labels={LABEL_PLACES.map((at) => ({ at, label: format.date(addDays(first.date, Math.round(days * at))) }))}
        peaks={[]}
        valleys={[]}
      />
    </Card>
  );
}

/** How the cost per use or per hour has moved since the first use. Nothing until it has. */
export function CostChart({ item, figures }) {
  const { zone, today } = useFormat();
  const rate = chartedRateOf(item, figures);
  const firstDate = firstUseOf(item, zone);
  const lastDate = [item.retiredOn ?? today, lastUseOf(figures, zone) ?? ''].sort().at(-1);
  if (!rate || !firstDate || firstDate >= lastDate) return null;
  return <Curve item={item} figures={figures} rate={rate} firstDate={firstDate} lastDate={lastDate} />;
}

const styles = StyleSheet.create({ waiting: { height: 236 } });
