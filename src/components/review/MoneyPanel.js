import { useFormat } from '../../hooks/useFormat';
import { Across, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';
import { Panel } from './Panel';

export function MoneyPanel({ totals }) {
  const format = useFormat();
  const { t } = format;
  return (
    <Panel title={t('block.money')} emptyMessage={!totals.length && t('review.empty.money')}>
      {totals.map(({ currency, direction, amountMinor }) => {
        const title = t(`review.${direction}`, { currency });
        const amount = format.money(amountMinor, currency);
        return (
          <Across key={title} accessible role="group" aria-label={`${title}: ${amount}`}>
            <Txt style={FILL}>{title}</Txt>
            <Txt variant="value" color={direction === 'income' ? 'green' : 'coral'}>
              {amount}
            </Txt>
          </Across>
        );
      })}
    </Panel>
  );
}
