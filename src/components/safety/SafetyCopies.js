import { KEPT_COPIES, isGoodCopy } from '../../domain/safety';
import { runAction } from '../../hooks/actions';
import { useScreenQuery } from '../../hooks/data';
import { packDamaged, prepareGoingBack, shareDamaged } from '../../hooks/recovery';
import { switchTo } from '../../hooks/session';
import { useFormat } from '../../hooks/useFormat';
import { deleteCopy } from '../../services/safety/copies';
import { loadCopies } from '../../services/safety/shelf';
import { describeHoldings, describeSize } from '../backup/wording';
import { Blank } from '../common/Blank';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ask, askToDelete } from '../common/Dialog';
import { IconButton } from '../common/IconButton';
import { Across, Down, FILL } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { Screen, Scrolling } from '../common/Screen';
import { Txt } from '../common/Txt';
import { withProgress } from '../export/ProgressSheet';

function CopyCard({ copy }) {
  const format = useFormat();
  const { t } = format;
  const made = format.dateTime(copy.takenSec, 'medium');
  const reason = t(`recovery.reasons.${copy.reason}`);
  const isGood = isGoodCopy(copy);
  const labelOf = (action) => format.list([action, made, reason]);

  async function goBack() {
    const isWanted = await ask({
      icon: 'arrow-undo-outline',
      title: t('recovery.goBackTitle', { made }),
      message: t('recovery.goBackWarning'),
      actions: [{ title: t('recovery.goBack'), kind: 'danger' }],
    });
    const staged = isWanted && (await withProgress(t('recovery.checking'), (work) => prepareGoingBack(copy, work)));
    if (staged) await switchTo(staged);
  }
  async function save() {
    const path = await withProgress(t('recovery.packing'), (work) => packDamaged(copy, work));
    if (path) await shareDamaged(path);
  }
  async function remove() {
    const title = t(isGood ? 'recovery.deleteCopy' : 'recovery.deleteDamaged');
    if (await askToDelete({ title, message: t('recovery.deleteWarning') })) await runAction(deleteCopy, copy);
  }

  const action = t(isGood ? 'recovery.goBack' : 'recovery.save');
  return (
    <Card>
      <Down gap={4}>
        <Txt variant="label" color={isGood ? 'muted' : 'coral'}>{`${reason} · ${describeSize(format, copy.size)}`}</Txt>
        <Txt variant="value">{made}</Txt>
        <Txt color="muted">{isGood ? describeHoldings(format, copy.holdings) : t('recovery.damagedHolds')}</Txt>
      </Down>
      <Across>
        <Button
          small
          kind="soft"
          style={FILL}
          title={action}
          label={labelOf(action)}
          onPress={isGood ? goBack : save}
        />
        <IconButton icon="trash-outline" color="muted" label={labelOf(t('common.delete'))} onPress={remove} />
      </Across>
    </Card>
  );
}

export function SafetyCopies() {
  const { t } = useFormat();
  return (
    <Screen title={t('recovery.copies')}>
      <Loaded query={useScreenQuery(loadCopies)}>
        {(copies) => (
          <Scrolling>
            <Txt color="muted">{t('recovery.aboutCopies', KEPT_COPIES)}</Txt>
            {copies.map((copy) => (
              <CopyCard key={copy.name} copy={copy} />
            ))}
            {!copies.length && <Blank icon="copy-outline" message={t('recovery.noCopies')} />}
          </Scrolling>
        )}
      </Loaded>
    </Screen>
  );
}
