import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay, useOverlays } from '../../store/overlays';
import { Button } from '../common/Button';
import { Meter } from '../common/Meter';
import { Sheet } from '../common/Sheet';
import { Txt } from '../common/Txt';

/** `progress` is a store of the percent done. */
export function ProgressSheet({ title, progress, footer, close }) {
  const { t } = useFormat();
  const percent = useStore(progress) ?? 0;
  const cancel = <Button kind="quiet" title={t('common.cancel')} onPress={() => close()} />;
  return (
    <Sheet title={title} close={close} footer={footer ?? cancel}>
      <Meter share={percent / 100} label={title} height={10} />
      <Txt color="muted">{t('export.progress', { percent })}</Txt>
    </Sheet>
  );
}

/** Both systems pause an app whose screen has gone dark. A browser may refuse, and the work goes on regardless. */
export const keepAwakeUntil = (done, tag) =>
  activateKeepAwakeAsync(tag)
    .then(() => done)
    .then(() => deactivateKeepAwake(tag))
    .catch(() => {});

/**
 * Runs `work({ signal, onProgress })` under a sheet that shows the share done (0 to 1). Dismissing the sheet aborts
 * `signal`. Settles as the work does, but resolves to undefined when the work gave up on that signal.
 */
export async function withProgress(title, work) {
  const controller = new AbortController();
  const progress = createStore(() => 0);
  const closed = openOverlay(ProgressSheet, { title, progress }).then(() => controller.abort());
  const { key, close } = useOverlays.getState().stack.at(-1);
  keepAwakeUntil(closed, `progress-${key}`);
  try {
    return await work({ signal: controller.signal, onProgress: (share) => progress.setState(Math.floor(share * 100)) });
  } catch (error) {
    if (!controller.signal.aborted) throw error;
  } finally {
    close();
  }
}
