import { inspectMerge } from '../../domain/edits/reshape';
import { refusalOf } from '../../domain/refusal';
import { useFormat } from '../../hooks/useFormat';
import { useBackKey } from '../common/backKey';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ErrorLine } from '../common/Field';
import { Across, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';
import { openBoundary } from './BoundarySheet';
import { openMerge } from './MergeSheet';

/** Takes the dock's place while blocks are being selected. `blocks` are in time order. */
export function SelectionBar({ blocks: [first, second], onDone }) {
  const { t } = useFormat();
  useBackKey(onDone);
  const refusal = second && refusalOf(() => inspectMerge(first, second));
  const run = (open) => async () => (await open(first, second)) && onDone();
  return (
    <Card>
      {refusal ? <ErrorLine error={refusal} /> : <Txt>{t('ledger.merge.prompt')}</Txt>}
      <Across>
        <Button kind="quiet" title={t('common.cancel')} onPress={onDone} />
        {refusal && first.endSec === second.startSec ? (
          <Button kind="soft" title={t('ledger.boundary.action')} onPress={run(openBoundary)} style={FILL} />
        ) : (
          <Button
            title={t('ledger.merge.action')}
            disabled={!second || Boolean(refusal)}
            onPress={run(openMerge)}
            style={FILL}
          />
        )}
      </Across>
    </Card>
  );
}
