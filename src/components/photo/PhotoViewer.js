import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { ColorsContext, DARK, TARGET } from '../../theme';
import { useBackKey } from '../common/backKey';
import { Blank } from '../common/Blank';
import { IconButton } from '../common/IconButton';
import { Across } from '../common/Layout';
import { useReaderFocus } from '../common/readerFocus';
import { Txt } from '../common/Txt';
import { Picture } from './Picture';
import { ZoomArea } from './ZoomArea';

function PhotoViewer({ photos, first, close }) {
  const format = useFormat();
  const { t } = format;
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(first);
  useBackKey(close);
  const heading = useReaderFocus();
  const photo = photos[index];
  const turn = (by) => setIndex((current) => (photos[current + by] ? current + by : current));
  const pager = (by, icon, label) =>
    photos.length > 1 && (
      <IconButton repeats icon={icon} label={label} disabled={!photos[index + by]} onPress={() => turn(by)} />
    );
  const placeholder = (
    <View style={styles.missing}>
      <Blank icon="image-outline" title={t('photo.missing')} message={t('photo.missingHint')} />
    </View>
  );
  return (
    <ColorsContext value={DARK}>
      <View
        role="dialog"
        aria-modal
        aria-label={t('photo.viewer')}
        collapsable={false}
        onAccessibilityEscape={() => close()}
        style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}
      >
        <StatusBar style="light" />
        <Across style={[styles.bar, styles.header]}>
          <Txt ref={heading} variant="value" role="heading" aria-level={2} aria-live="polite" style={styles.caption}>
            {t('photo.position', { number: index + 1, total: photos.length })}
          </Txt>
          <IconButton icon="close" label={t('common.close')} onPress={() => close()} />
        </Across>
        <ZoomArea key={photo.id} onSwipe={turn}>
          <Picture photo={photo} isWhole placeholder={placeholder} />
        </ZoomArea>
        <Across style={styles.bar}>
          {pager(-1, 'chevron-back', t('photo.previous'))}
          <Txt color="muted" style={styles.caption}>
            {photo.takenSec === null ? '' : t('photo.taken', { when: format.dateTime(photo.takenSec, 'medium') })}
          </Txt>
          {pager(1, 'chevron-forward', t('photo.next'))}
        </Across>
      </View>
    </ColorsContext>
  );
}

/** Shows photos over the whole screen, from the one at `first`. */
export const viewPhotos = (photos, first = 0) => openOverlay(PhotoViewer, { photos, first });

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: DARK.page },
  bar: { minHeight: TARGET + 16, paddingHorizontal: 8 },
  header: { paddingLeft: TARGET + 16 },
  caption: { flex: 1, textAlign: 'center' },
  missing: { flex: 1, justifyContent: 'center' },
});
