import { loadReplacedHoldings, pickBackup, prepareRestore, switchTo } from '../../hooks/backup';
import { useFormat } from '../../hooks/useFormat';
import { i18n } from '../../i18n';
import { openOverlay } from '../../store/overlays';
import { Button } from '../common/Button';
import { Down } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Txt } from '../common/Txt';
import { withProgress } from '../export/ProgressSheet';
import { describeHoldings } from './wording';

function Fact({ label, children }) {
  return (
    <Down gap={4}>
      <Txt variant="label" color="muted">
        {label}
      </Txt>
      <Txt variant="value">{children}</Txt>
    </Down>
  );
}

function RestoreSheet({ staged, present, close }) {
  const format = useFormat();
  const { t } = format;
  const replaces = present !== 'nothing';
  const footer = (
    <>
      <Button
        kind={replaces ? 'danger' : 'primary'}
        title={t(replaces ? 'backup.replace' : 'backup.restore')}
        onPress={() => close(true)}
      />
      <Button kind="quiet" title={t('common.cancel')} onPress={() => close()} />
    </>
  );
  return (
    <Sheet title={t('backup.restoreTitle')} close={close} footer={footer}>
      <Fact label={t('backup.holds', { made: format.dateTime(staged.createdSec, 'medium') })}>
        {describeHoldings(format, staged.holdings)}
      </Fact>
      <Fact label={t('backup.replaces')}>
        {typeof present === 'string' ? t(`backup.present.${present}`) : describeHoldings(format, present)}
      </Fact>
      {replaces && <Txt color="muted">{t('backup.replaceWarning')}</Txt>}
    </Sheet>
  );
}

/** The whole backup is unpacked and verified before the question, so that the answer takes effect in one step. */
export async function restore() {
  const staged = await pickBackup((sources) =>
    withProgress(i18n.t('backup.checking'), (options) => prepareRestore(sources, options)),
  );
  if (!staged) return;
  const isWanted = await openOverlay(RestoreSheet, { staged, present: await loadReplacedHoldings() });
  await (isWanted ? switchTo(staged) : staged.discard());
}

export function RestoreButton(props) {
  const { t } = useFormat();
  return <Button kind="link" title={t('backup.restoreFrom')} onPress={restore} {...props} />;
}
