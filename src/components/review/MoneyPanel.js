import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useOwner } from '../../store/session';
import { TARGET } from '../../theme';
import { Icon } from '../common/Icon';
import { Across, Down, FILL } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { MoneyBreakdown } from './MoneyBreakdown';
import { Panel } from './Panel';

const keyOf = ({ currency, direction }) => `${currency} ${direction}`;

/** With `onPress` it is one of several, and a radio button. */
function Total({ currency, direction, amountMinor, isChosen, onPress }) {
  const format = useFormat();
  const title = format.t(`review.${direction}`, { currency });
  const amount = format.money(amountMinor, currency);
  const label = `${title}: ${amount}`;
  const words = (
    <>
      <Txt variant={isChosen ? 'strong' : 'body'} style={FILL}>
        {title}
      </Txt>
      <Txt variant="value" color={direction === 'income' ? 'green' : 'coral'}>
        {amount}
      </Txt>
    </>
  );
  return onPress ? (
    <Touch role="radio" label={label} aria-checked={isChosen} onPress={onPress} style={styles.choice}>
      <Icon name={isChosen ? 'checkmark-circle' : 'ellipse-outline'} size={22} color={isChosen ? 'plum' : 'outline'} />
      {words}
    </Touch>
  ) : (
    <Across accessible role="group" aria-label={label}>
      {words}
    </Across>
  );
}

/** Every total, over the breakdown of one: at first what was spent in the keeper's own currency. */
export function MoneyPanel({ totals, period }) {
  const { t } = useFormat();
  const usualKey = keyOf({ currency: useOwner().currency, direction: 'expense' });
  const [chosenKey, setChosenKey] = useState(null);
  const find = (key) => totals.find((total) => keyOf(total) === key);
  const chosen = find(chosenKey) ?? find(usualKey) ?? totals[0];
  const choice = (total) =>
    totals.length > 1 && { isChosen: total === chosen, onPress: () => setChosenKey(keyOf(total)) };
  return (
    <Panel title={t('block.money')} emptyMessage={!totals.length && t('review.empty.money')}>
      <Down gap={0} {...(totals.length > 1 && { role: 'radiogroup', 'aria-label': t('review.breakdown') })}>
        {totals.map((total) => (
          <Total key={keyOf(total)} {...total} {...choice(total)} />
        ))}
      </Down>
      {chosen && <MoneyBreakdown period={period} currency={chosen.currency} direction={chosen.direction} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ choice: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 8 } });
