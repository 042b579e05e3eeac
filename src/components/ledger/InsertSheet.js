import { MINUTE_SEC } from '../../domain/dates';
import { freshSpan } from '../../domain/spanPicks';
import { endSoFar } from '../../domain/spans';
import { dateAt } from '../../domain/zones';
import { useCategories } from '../../hooks/categories';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { useCoarseNow } from '../../store/ticker';
import { CategoryChips } from '../category/CategoryChips';
import { ErrorLine } from '../common/Field';
import { Sheet } from '../common/Sheet';
import { middleOf, rangeInside } from './cuts';
import { insertInto } from './reshape';
import { SpanFields, refuseFaultySpan, whatWasIt } from './SpanFields';

const SUGGESTED_SEC = 15 * MINUTE_SEC;

function InsertSheet({ block, atSec, close }) {
  const format = useFormat();
  const nowSec = useCoarseNow();
  const { byId } = useCategories();
  const limits = { startSec: block.startSec, endSec: endSoFar(block, nowSec) };
  const suggestedSec = atSec ?? middleOf(rangeInside(block, nowSec));
  const form = useForm(
    freshSpan({ startSec: suggestedSec, endSec: Math.min(suggestedSec + SUGGESTED_SEC, limits.endSec) }),
  );

  const insert = (categoryId) =>
    form.submit(async ({ startSec, endSec }) => {
      refuseFaultySpan({ startSec, endSec });
      close(await insertInto(block, { categoryId, startSec, endSec }));
    });

  const category = `${byId[block.categoryId].title} ${format.span(block)}`;
  const withDate = dateAt(limits.startSec, format.zone) !== dateAt(limits.endSec - 1, format.zone);
  return (
    <Sheet title={format.t('ledger.insert.title', { category })} close={close}>
      <SpanFields form={form} limits={limits} withDate={withDate} />
      <ErrorLine error={form.error} />
      <CategoryChips label={whatWasIt(form.values, format)} onPick={insert} />
    </Sheet>
  );
}

export const openInsert = (block, atSec) => openOverlay(InsertSheet, { block, atSec });
