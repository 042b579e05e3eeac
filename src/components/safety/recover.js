import { prepareRecovery } from '../../hooks/recovery';
import { switchTo } from '../../hooks/session';
import { useFormat } from '../../hooks/useFormat';
import { i18n } from '../../i18n';
import { openOverlay } from '../../store/overlays';
import { describeHoldings } from '../backup/wording';
import { Button } from '../common/Button';
import { Down } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Txt } from '../common/Txt';
import { withProgress } from '../export/ProgressSheet';

function RecoverSheet({ staged: { outcome, copySec, holdings }, close }) {
  const format = useFormat();
  const { t } = format;
  const isAfresh = outcome === 'nothing';
  const footer = (
    <>
      <Button title={t(isAfresh ? 'recovery.startAfresh' : 'recovery.confirm')} onPress={() => close(true)} />
      <Button kind="quiet" title={t('common.cancel')} onPress={() => close()} />
    </>
  );
  return (
    <Sheet title={t(isAfresh ? 'recovery.nothingTitle' : 'recovery.title')} close={close} footer={footer}>
      {!isAfresh && (
        <Down gap={4}>
          <Txt variant="label" color="muted">
            {t('recovery.comesBack')}
          </Txt>
          <Txt variant="value">{describeHoldings(format, holdings)}</Txt>
        </Down>
      )}
      <Txt>{t(`recovery.outcomes.${outcome}`, { made: copySec && format.dateTime(copySec, 'medium') })}</Txt>
      <Txt color="muted">{t('recovery.keepsFile')}</Txt>
    </Sheet>
  );
}

/** The recovered ledger is built before the question, so what the sheet says is what the keeper gets. */
export async function recover() {
  const staged = await withProgress(i18n.t('recovery.reading'), prepareRecovery);
  if (!staged) return;
  const isWanted = await openOverlay(RecoverSheet, { staged });
  await (isWanted ? switchTo(staged) : staged.discard());
}
