import { DAY_SEC, HOUR_SEC } from '../../domain/dates';
import { checkSplit } from '../../domain/edits/reshape';
import { likelyEnd } from '../../domain/habits/lengths';
import { dayAfter, floorToMinute } from '../../domain/picks';
import { refusalOf } from '../../domain/refusal';
import { endSoFar, isLive } from '../../domain/spans';
import { runAction } from '../../hooks/actions';
import { useCategories } from '../../hooks/categories';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { vouchForBlock } from '../../services/habits';
import { cutBlock } from '../../services/ledgerEdits';
import { useCoarseNow } from '../../store/ticker';
import { Button } from '../common/Button';
import { FormSheet } from '../common/FormSheet';
import { InstantField } from '../common/InstantField';
import { Down } from '../common/Layout';
import { Txt } from '../common/Txt';
import { middleOf, rangeInside, refuseUnpicked } from '../ledger/cuts';
import { LengthChips } from './LengthChips';

/** Where its like have ended; failing that, an hour in, or half way. */
function suggestEnd(episodes, block, range) {
  const guesses = [likelyEnd(episodes, block), floorToMinute(block.startSec + HOUR_SEC)];
  return guesses.find((sec) => sec !== null && sec <= range.maxSec) ?? middleOf(range);
}

/** The first step of Catch up. It closes with the step that ended the block. */
export function RealEndSheet({ block, episodes, close }) {
  const format = useFormat();
  const { t } = format;
  const nowSec = useCoarseNow();
  const category = useCategories().byId[block.categoryId].title;
  const range = rangeInside(block, nowSec);
  const form = useForm({ atSec: suggestEnd(episodes, block, range) });
  const { atSec } = form.values;
  const refusal = atSec && refusalOf(() => checkSplit(block, atSec, nowSec));
  const endSec = refusal ? null : atSec;
  const isDays = range.maxSec - range.minSec > DAY_SEC;

  function end() {
    refuseUnpicked(endSec);
    return runAction(cutBlock, { blockId: block.id, atSec });
  }
  async function vouch() {
    await runAction(vouchForBlock, block.id);
    close();
  }
  return (
    <FormSheet
      title={t('catchUp.whenEnded', { category })}
      saveTitle={endSec ? t('catchUp.endedAt', { time: format.when(endSec) }) : undefined}
      form={form}
      isDirty={false}
      onSave={end}
      close={close}
    >
      <Txt color="muted">
        {t('catchUp.recordedAs', { span: format.datedSpan(block), duration: format.length(block, nowSec) })}
      </Txt>
      <Down gap={4}>
        <InstantField
          label={t('catchUp.ended')}
          {...form.field('atSec')}
          range={isDays ? { ...range, keepsDate: true } : dayAfter(block.startSec)}
          withDate={isDays}
          stepRange={isDays ? null : range}
          hint={endSec && t('catchUp.after', { duration: format.length({ ...block, endSec }) })}
          error={refusal}
        />
        <LengthChips
          startSec={block.startSec}
          endSec={atSec}
          limitSec={endSoFar(block, nowSec)}
          onPick={(sec) => form.set({ atSec: sec })}
        />
      </Down>
      <Button
        small
        kind="link"
        title={t(isLive(block) ? 'catchUp.stillGoing' : 'catchUp.reallyLasted')}
        onPress={vouch}
      />
    </FormSheet>
  );
}
