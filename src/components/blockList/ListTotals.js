import { StyleSheet } from 'react-native';
import { listedSeconds } from '../../domain/usage';
import { useFormat } from '../../hooks/useFormat';
import { useCoarseNow } from '../../store/ticker';
import { IconButton } from '../common/IconButton';
import { Across, Down, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';

function Sums({ totals }) {
  const format = useFormat();
  const seconds = listedSeconds(totals, useCoarseNow());
  return (
    <>
      {totals.count > 0 && (
        <Txt variant="value">{`${format.t('blockList.count', { count: totals.count })} · ${format.duration(seconds)}`}</Txt>
      )}
      <Across wrap style={styles.amounts}>
        {totals.money.map(format.entry).map((amount) => (
          <Txt key={amount} color="muted">
            {amount}
          </Txt>
        ))}
      </Across>
    </>
  );
}

/** A list's count, hours and money, beside its sort and any `children`. */
export function ListTotals({ totals, view: { isOldestFirst, change }, children }) {
  const { t } = useFormat();
  return (
    <Across gap={0}>
      <Down gap={0} aria-live="polite" style={[FILL, styles.sums]}>
        {totals ? <Sums totals={totals} /> : <Txt color="muted">{t('blockList.counting')}</Txt>}
      </Down>
      <IconButton
        icon={isOldestFirst ? 'arrow-up' : 'arrow-down'}
        size={20}
        color="plum"
        label={t(isOldestFirst ? 'blockList.oldestFirst' : 'blockList.newestFirst')}
        onPress={() => change({ isOldestFirst: !isOldestFirst })}
      />
      {children}
    </Across>
  );
}

const styles = StyleSheet.create({ sums: { paddingLeft: 4 }, amounts: { rowGap: 0, columnGap: 10 } });
