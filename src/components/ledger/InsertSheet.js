import { MINUTE_SEC } from '../../domain/dates';
import { endSoFar } from '../../domain/spans';
import { useCategories } from '../../hooks/categories';
import { insertIntoBlock } from '../../hooks/ledger';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { useCoarseNow } from '../../store/ticker';
import { CategoryChips } from '../category/CategoryChips';
import { ErrorLine } from '../common/Field';
import { Sheet } from '../common/Sheet';
import { middleOf, rangeInside, refuseUnpicked, spansDays } from './cuts';
import { SpanFields } from './SpanFields';

const SUGGESTED_SEC = 15 * MINUTE_SEC;

function InsertSheet({ block, atSec, close }) {
  const format = useFormat();
  const nowSec = useCoarseNow();
  const { byId } = useCategories();
  const range = { minSec: block.startSec, maxSec: endSoFar(block, nowSec) };
  const startSec = atSec ?? middleOf(rangeInside(block, nowSec));
  const form = useForm({ startSec, endSec: Math.min(startSec + SUGGESTED_SEC, range.maxSec) });
  const insert = (categoryId) =>
    form.submit(async (span) => {
      refuseUnpicked(span.startSec, span.endSec);
      close(await insertIntoBlock({ blockId: block.id, categoryId, ...span }));
    });
  const category = `${byId[block.categoryId].name} ${format.span(block)}`;
  const seconds = Math.max(0, (form.values.endSec ?? 0) - (form.values.startSec ?? Infinity));
  return (
    <Sheet title={format.t('ledger.insert.title', { category })} close={close}>
      <SpanFields form={form} range={range} withDate={spansDays(range)} />
      <ErrorLine error={form.error} />
      <CategoryChips label={format.t('ledger.backfill.what', { duration: format.duration(seconds) })} onPick={insert} />
    </Sheet>
  );
}

export const openInsert = (block, atSec) => openOverlay(InsertSheet, { block, atSec });
