import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { lengthSoFar } from '../../domain/spans';
import { runAction } from '../../hooks/actions';
import { useFormat } from '../../hooks/useFormat';
import { stopBlock } from '../../services/ledgerEdits';
import { useTicker } from '../../store/ticker';
import { TYPE } from '../../theme';
import { expectBlock, openBlock } from '../block/openBlock';
import { CategoryIcon } from '../category/CategoryIcon';
import { Button } from '../common/Button';
import { Slab } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Across } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { useIsTight } from '../common/useIsTight';

/** The only part of the app that is drawn every second. */
function Stopwatch({ live }) {
  const seconds = useTicker((ticker) => lengthSoFar(live, ticker.nowSec));
  const { fontScale } = useWindowDimensions();
  const { t, stopwatch, when } = useFormat();
  return (
    // Where both do not fit, the start wraps out of sight.
    <Across wrap gap={4} style={{ height: TYPE.small.lineHeight * fontScale, overflow: 'hidden' }}>
      <Txt variant="small" color="onSlabMuted" style={styles.digits}>
        {stopwatch(seconds)}
      </Txt>
      <Txt variant="small" color="onSlabMuted">
        {t('ledger.liveSince', { time: when(live.startSec) })}
      </Txt>
    </Across>
  );
}

const stop = () => runAction(stopBlock);

export function LiveSlab({ live, last, category, onStart, children }) {
  const { t, when } = useFormat();
  const isTight = useIsTight();
  const words = live && { category: category.title, time: when(live.startSec) };
  return (
    <Slab style={styles.slab}>
      <Across gap={2} style={styles.head}>
        {live ? (
          <>
            <Touch
              label={t('ledger.openLive', words)}
              onTouchStart={() => expectBlock(live)}
              onPress={() => openBlock(live)}
              style={styles.readout}
            >
              <Across gap={6}>
                <CategoryIcon category={category} size={20} ink="onSlab" />
                <Txt variant="title" color="onSlab" lines={1} style={styles.caption}>
                  {category.title}
                </Txt>
              </Across>
              <Stopwatch live={live} />
            </Touch>
            <IconButton
              icon="stop-circle-outline"
              size={26}
              color="onSlabMuted"
              label={t('ledger.stop')}
              onPress={stop}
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
        {isTight ? (
          <IconButton icon="add-circle" size={32} color="onSlab" label={t('ledger.startBlock')} onPress={onStart} />
        ) : (
          <Button small kind="onSlab" title={t('ledger.startBlock')} onPress={onStart} style={styles.start} />
        )}
      </Across>
      {children}
    </Slab>
  );
}

const styles = StyleSheet.create({
  slab: { padding: 0, gap: 0, overflow: 'hidden' },
  head: { paddingRight: 10 },
  readout: { flex: 1, minHeight: 62, paddingLeft: 20, justifyContent: 'center' },
  caption: { flexShrink: 1 },
  digits: { fontVariant: ['tabular-nums'] },
  start: { maxWidth: '42%' },
});
