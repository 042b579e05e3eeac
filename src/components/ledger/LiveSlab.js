import { StyleSheet, View } from 'react-native';
import { lengthSoFar } from '../../domain/spans';
import { runAction } from '../../hooks/actions';
import { useFormat } from '../../hooks/useFormat';
import { stopBlock } from '../../services/ledgerEdits';
import { useTicker } from '../../store/ticker';
import { expectBlock, openBlock } from '../block/openBlock';
import { Button } from '../common/Button';
import { Slab } from '../common/Card';
import { Dot } from '../common/Dot';
import { IconButton } from '../common/IconButton';
import { Across } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';

/** The only part of the app that is drawn every second. */
function Stopwatch({ live }) {
  const seconds = useTicker((ticker) => lengthSoFar(live, ticker.nowSec));
  return (
    <Txt variant="headline" color="onSlab" lines={1} style={styles.digits}>
      {useFormat().stopwatch(seconds)}
    </Txt>
  );
}

export function LiveSlab({ present: { live, last }, category, onStart }) {
  const { t, when } = useFormat();
  const words = live && { category: category.title, time: when(live.startSec) };
  return (
    <Slab style={styles.slab}>
      {live ? (
        <>
          <Touch
            label={t('ledger.openLive', words)}
            onTouchStart={() => expectBlock(live.id)}
            onPress={() => openBlock(live)}
            style={styles.readout}
          >
            <Across gap={6}>
              <Dot color={category.color} size={8} />
              <Txt variant="label" color="onSlabMuted" lines={1} style={styles.caption}>
                {t('ledger.liveSince', words)}
              </Txt>
            </Across>
            <Stopwatch live={live} />
          </Touch>
          <IconButton
            icon="stop-circle-outline"
            size={26}
            color="onSlabMuted"
            label={t('ledger.stop')}
            onPress={() => runAction(stopBlock)}
          />
        </>
      ) : (
        <View style={styles.readout}>
          <Txt variant="value" color="onSlab" lines={1}>
            {t('ledger.idle')}
          </Txt>
          <Txt variant="small" color="onSlabMuted" lines={1}>
            {last ? t('ledger.idleSince', { time: when(last.endSec) }) : t('ledger.idleHint')}
          </Txt>
        </View>
      )}
      <Button small kind="onSlab" title={t('ledger.startBlock')} onPress={onStart} style={styles.start} />
    </Slab>
  );
}

const styles = StyleSheet.create({
  slab: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: 10, gap: 2 },
  readout: { flex: 1, minHeight: 66, paddingLeft: 20, justifyContent: 'center' },
  caption: { flexShrink: 1 },
  digits: { fontVariant: ['tabular-nums'] },
  start: { maxWidth: '42%' },
});
