import { holdsDetails } from '../../domain/blockFields';
import { HOUR_SEC, MINUTE_SEC } from '../../domain/dates';
import { START_REACH_BLOCKS, canPullBack, inspectStart } from '../../domain/edits/live';
import { refusalOf } from '../../domain/refusal';
import { isLive } from '../../domain/spans';
import { useCategories } from '../../hooks/categories';
import { callService } from '../../hooks/data';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { loadLatestBlocks } from '../../services/ledgerReads';
import { openOverlay } from '../../store/overlays';
import { useCoarseNow, useTicker } from '../../store/ticker';
import { CategoryChips } from '../category/CategoryChips';
import { Choices } from '../common/Choices';
import { ask } from '../common/Dialog';
import { ErrorLine } from '../common/Field';
import { InstantField } from '../common/InstantField';
import { Sheet } from '../common/Sheet';
import { pickingWithin, refuseUnpicked } from './cuts';
import { switchActivity } from './switchActivity';

const MINUTES_AGO = [5, 10, 15, 30];
// Short of a day, so that a time typed a little ahead of the clock is refused and not taken for yesterday's.
const REACH_SEC = 18 * HOUR_SEC;

const nameBlocks = (blocks, byId, format) =>
  format.list(blocks.map((block) => `${byId[block.categoryId].title} (${format.datedSpan(block)})`));

/** What a start will do, from `inspectStart`, before its category is known. */
function describeStart({ startSec, shortened, replaced, becomesNew }, byId, format) {
  const { t } = format;
  const time = format.when(startSec);
  const words = (block) => ({ category: byId[block.categoryId].title, time });
  const sentences = [
    shortened && t('ledger.start.ends', words(shortened)),
    replaced.length > 0 && t('ledger.start.covers', { blocks: nameBlocks(replaced, byId, format) }),
    becomesNew && t('ledger.start.replaces', words(becomesNew)),
  ];
  return sentences.filter(Boolean).join('\n') || t('ledger.start.begins', { time });
}

const askToReplace = (blocks, byId, format) =>
  ask({
    icon: 'warning-outline',
    color: 'orange',
    title: format.t('ledger.start.replaceTitle'),
    message: format.t('ledger.start.replaceMessage', { blocks: nameBlocks(blocks, byId, format) }),
    actions: [{ title: format.t('ledger.start.replace'), kind: 'danger' }],
  });

/** Every category, and "started earlier". `latest` are the last blocks, in time order. */
function StartSheet({ latest, close }) {
  const format = useFormat();
  const { t } = format;
  const { byId } = useCategories();
  const coarseSec = useCoarseNow();
  const last = latest.at(-1);
  const form = useForm({ when: 'now', atSec: undefined });
  const { when, atSec } = form.values;

  const inspect = (categoryId) => inspectStart(latest, { categoryId, atSec }, useTicker.getState().nowSec);
  const refusal = atSec ? refusalOf(inspect) : null;

  const options = [
    { value: 'now', title: t('ledger.start.now') },
    ...MINUTES_AGO.map((minutes) => ({ value: minutes, title: t('ledger.start.ago', { minutes }) })),
    ...(canPullBack(last, coarseSec) ? [{ value: 'lastEnd', title: t('ledger.start.atLastEnd') }] : []),
    { value: 'other', title: t('ledger.start.other') },
  ];

  function choose(choice) {
    const { nowSec } = useTicker.getState();
    const named = { lastEnd: last?.endSec, other: atSec ?? nowSec };
    form.set({ when: choice, atSec: typeof choice === 'number' ? nowSec - choice * MINUTE_SEC : named[choice] });
  }

  const start = (categoryId) =>
    form.submit(async () => {
      refuseUnpicked(refusal ? null : atSec);
      const losing = atSec ? inspect(categoryId).replaced.filter(holdsDetails) : [];
      if (losing.length && !(await askToReplace(losing, byId, format))) return;
      close(await switchActivity({ categoryId, atSec, replacesDetails: losing.length > 0 }));
    });

  const liveSinceSec = last && isLive(last) ? last.startSec : coarseSec;
  return (
    <Sheet title={t('ledger.startBlock')} close={close}>
      <Choices
        label={t('ledger.start.earlier')}
        options={options}
        value={when}
        onChange={choose}
        hint={atSec && !refusal ? describeStart(inspect(), byId, format) : null}
        error={refusal}
      />
      {when === 'other' && (
        <InstantField
          label={t('ledger.start.started')}
          {...form.field('atSec')}
          {...pickingWithin({ minSec: Math.min(liveSinceSec, coarseSec - REACH_SEC), maxSec: coarseSec })}
        />
      )}
      <ErrorLine error={form.error} />
      <CategoryChips onPick={start} />
    </Sheet>
  );
}

/** Resolves to the step, once a block has been started. */
export const openStart = async () =>
  openOverlay(StartSheet, { latest: await callService(loadLatestBlocks, START_REACH_BLOCKS) });
