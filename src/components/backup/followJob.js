import { useFormat } from '../../hooks/useFormat';
import { openOverlay, useOverlays } from '../../store/overlays';
import { showProblem } from '../../store/problem';
import { Button } from '../common/Button';
import { ProgressSheet, keepAwakeUntil } from '../export/ProgressSheet';

function JobSheet({ job, close }) {
  const { t } = useFormat();
  const footer = (
    <>
      <Button title={t('backup.carryOn')} onPress={() => close()} />
      <Button kind="quiet" title={t('common.cancel')} onPress={job.cancel} />
    </>
  );
  return <ProgressSheet title={t('backup.writing')} progress={job.usePercent} footer={footer} close={close} />;
}

// A job whose sheet is opened again has a new follower, and the earlier one keeps quiet.
const lastSheetOf = new WeakMap();

/**
 * Starts or joins a background job under a sheet, and settles as the job does. If the keeper leaves the sheet first,
 * this resolves to undefined at once, the job goes on, and its result goes to `onLateResult`.
 */
export async function followJob(job, onLateResult) {
  const outcome = job.start();
  const ended = outcome.catch(() => {}).then(() => true);
  const left = openOverlay(JobSheet, { job });
  const { key, close } = useOverlays.getState().stack.at(-1);
  lastSheetOf.set(job, key);
  keepAwakeUntil(ended, `backup-${key}`);
  const hasEnded = await Promise.race([ended, left]);
  close();
  if (hasEnded) return outcome;
  ended.then(
    () => lastSheetOf.get(job) === key && outcome.then((result) => result && onLateResult(result), showProblem),
  );
}
