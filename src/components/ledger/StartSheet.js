import { HOUR_SEC, MINUTE_SEC } from '../../domain/dates';
import { earliestStart } from '../../domain/edits/live';
import { clampTo, isLive } from '../../domain/spans';
import { useCategories } from '../../hooks/categories';
import { startBlock } from '../../hooks/ledger';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useCoarseNow, useTicker } from '../../store/ticker';
import { CategoryChips } from '../category/CategoryChips';
import { Choices } from '../common/Choices';
import { ErrorLine } from '../common/Field';
import { InstantField } from '../common/InstantField';
import { Sheet } from '../common/Sheet';
import { pickingWithin, refuseUnpicked } from './cuts';
import { useWhen } from './useWhen';

const MINUTES_AGO = [5, 10, 15, 30];
// Short of a day, so that a time typed a little ahead of the clock means now and not yesterday.
const FIRST_BLOCK_REACH_SEC = 18 * HOUR_SEC;

/** Every category, and "started earlier". `last` is the latest block, live or not. */
export function StartSheet({ last, close }) {
  const { t } = useFormat();
  const wordsFor = useWhen();
  const { byId } = useCategories();
  const nowSec = useCoarseNow();
  const floorSec = earliestStart(last);
  const live = last && isLive(last) ? last : null;
  const form = useForm({ when: 'now', atSec: undefined });
  const { when, atSec } = form.values;

  const options = [
    { value: 'now', title: t('ledger.start.now') },
    ...MINUTES_AGO.filter((minutes) => nowSec - minutes * MINUTE_SEC > floorSec).map((minutes) => ({
      value: minutes,
      title: t('ledger.start.ago', { minutes }),
    })),
    ...(last && !live ? [{ value: 'lastEnd', title: t('ledger.start.atLastEnd') }] : []),
    { value: 'other', title: t('ledger.start.other') },
  ];
  const setStart = (sec) => form.set({ atSec: sec && clampTo(sec, floorSec, useTicker.getState().nowSec) });
  function choose(choice) {
    const exactSec = useTicker.getState().nowSec;
    form.set({ when: choice });
    if (typeof choice === 'number') setStart(exactSec - choice * MINUTE_SEC);
    else setStart({ lastEnd: floorSec, other: atSec ?? exactSec }[choice]);
  }
  const start = (categoryId) =>
    form.submit(async () => {
      refuseUnpicked(atSec);
      close(await startBlock({ categoryId, atSec }));
    });

  const effectKey = !live ? 'ledger.start.begins' : atSec > floorSec ? 'ledger.start.ends' : 'ledger.start.replaces';
  const effect = atSec && t(effectKey, { category: byId[live?.categoryId]?.name, time: wordsFor(atSec) });
  return (
    <Sheet title={t('ledger.startBlock')} close={close}>
      <Choices label={t('ledger.start.earlier')} options={options} value={when} onChange={choose} hint={effect} />
      {when === 'other' && (
        <InstantField
          label={t('ledger.start.started')}
          value={atSec}
          onChange={setStart}
          edges={[floorSec]}
          {...pickingWithin({ minSec: last ? floorSec : nowSec - FIRST_BLOCK_REACH_SEC, maxSec: nowSec })}
        />
      )}
      <ErrorLine error={form.error} />
      <CategoryChips onPick={start} />
    </Sheet>
  );
}
