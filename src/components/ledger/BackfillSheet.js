import { useMemo, useState } from 'react';
import { suggestFill } from '../../domain/habits/fillStep';
import { freshSpan } from '../../domain/spanPicks';
import { dateAt } from '../../domain/zones';
import { runAction, undo } from '../../hooks/actions';
import { useCategories } from '../../hooks/categories';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { describeStep } from '../../i18n/steps';
import { backfillSlot, extendOverSlot } from '../../services/ledgerEdits';
import { openOverlay } from '../../store/overlays';
import { chooseDay } from '../../store/selectedDay';
import { LengthChips } from '../catchUp/LengthChips';
import { draftAsUsual } from '../catchUp/usualDraft';
import { CategoryChips } from '../category/CategoryChips';
import { Button } from '../common/Button';
import { ErrorLine } from '../common/Field';
import { Across, Down, FILL } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Tick } from '../common/Tick';
import { ExtendChips, MidnightTicks } from './GapControls';
import { loadGap, loadRest } from './gaps';
import { SpanFields, refuseFaultySpan, whatWasIt } from './SpanFields';

// A draft is read from its start on.
const DRAFT_SHARE = 0.15;

/**
 * Until an end is picked, the form's own is only the limit, and each category ends where it is likely to.
 * A first day says too little for that.
 */
function useSuggestions({ episodes, hasOtherDays }, { startSec, endSec, isEndPicked }) {
  const { zone } = useFormat();
  const { active } = useCategories();
  const suggested = useMemo(
    () => startSec !== null && endSec > startSec && suggestFill(episodes, active, { startSec, endSec }, zone),
    [episodes, active, startSec, endSec, zone],
  );
  return { likelyIds: suggested.likelyIds, ends: {}, endSec, ...(hasOtherDays && !isEndPicked && suggested) };
}

/** Fills the gaps `within` a span, a block at a time. One that `isCatchingUp` leaves its last block running. */
function BackfillSheet({ first, within, isCatchingUp, close }) {
  const format = useFormat();
  const { t } = format;
  // The gap as it was before each step taken here, and as it is now.
  const [gaps, setGaps] = useState([first]);
  const gap = gaps.at(-1);
  const { slot, part, hasOtherDays, lastStep } = gap;
  const form = useForm({ ...freshSpan(first.part), keepRunning: isCatchingUp });
  const { startSec, endSec, keepRunning } = form.values;
  const suggested = useSuggestions(gap, form.values);
  const shown = { ...form.values, endSec: suggested.endSec };
  const endsNow = (sec) => !slot.next && sec === slot.endSec;
  const endOf = (categoryId) => suggested.ends[categoryId] ?? shown.endSec;
  const endsDiffer = Object.values(suggested.ends).some((sec) => sec !== shown.endSec);

  function show(later) {
    setGaps(later);
    form.set(freshSpan(later.at(-1).part));
  }

  const fill = (edit, options) =>
    form.submit(async () => {
      const filled = { startSec, endSec: options.endSec };
      refuseFaultySpan(filled);
      const staysLive = keepRunning && endsNow(filled.endSec);
      const step = await runAction(edit, { slotSec: part.startSec, startSec, keepRunning: staysLive, ...options });
      const rest = await loadRest(gap, filled, within);
      return rest ? show([...gaps, { ...rest, lastStep: step }]) : close(true);
    });

  async function stepBack() {
    await undo(lastStep);
    show(gaps.slice(0, -1));
  }

  const fillAsUsual = () =>
    form.submit(async () => {
      refuseFaultySpan(form.values);
      await draftAsUsual({ startSec, endSec: endsNow(endSec) ? null : endSec });
      chooseDay(dateAt(startSec, format.zone), startSec, DRAFT_SHARE);
      close(true);
    });

  const footer = (lastStep || hasOtherDays) && (
    <Across>
      {lastStep && (
        <Button
          small
          kind="quiet"
          icon="arrow-undo-outline"
          title={lastStep.about.name}
          label={t('ledger.backfill.undo', { step: describeStep(lastStep, format) })}
          onPress={stepBack}
          style={FILL}
        />
      )}
      {hasOtherDays && (
        <Button small kind="soft" icon="repeat-outline" title={t('usual.action')} onPress={fillAsUsual} style={FILL} />
      )}
    </Across>
  );
  const span = isCatchingUp ? format.datedSpan({ ...part, endSec: slot.next ? part.endSec : null }) : format.span(part);
  return (
    <Sheet
      keepsHeight
      title={t(lastStep || isCatchingUp ? 'ledger.backfill.rest' : 'ledger.backfill.title', { span })}
      footer={footer}
      close={close}
    >
      <Down gap={4}>
        <SpanFields
          form={form}
          suggestedEndSec={endsDiffer || shown.endSec !== endSec ? shown.endSec : null}
          limits={slot}
          likely={part}
          withDate={(startSec !== null && startSec < part.startSec) || endSec > part.endSec}
        />
        {startSec !== null && (
          <LengthChips
            startSec={startSec}
            endSec={endsDiffer ? null : shown.endSec}
            limitSec={Math.max(part.endSec, endSec)}
            limitTitle={t('ledger.backfill.all')}
            onPick={(sec) => form.set({ endSec: sec, isEndPicked: true, movedEdge: null })}
          />
        )}
        {!isCatchingUp && <MidnightTicks form={form} gap={gap} />}
        {endsNow(shown.endSec) && <Tick title={t('ledger.backfill.keepRunning')} {...form.field('keepRunning')} />}
      </Down>
      <ExtendChips slot={slot} span={form.values} onPick={(side) => fill(extendOverSlot, { side, endSec })} />
      <ErrorLine error={form.error} />
      <CategoryChips
        label={endsDiffer ? t('ledger.backfill.whatUntil') : whatWasIt(shown, format)}
        likelyIds={suggested.likelyIds}
        detailOf={
          endsDiffer &&
          ((id) => format.ends({ startSec, endSec: keepRunning && endsNow(endOf(id)) ? null : endOf(id) }).to)
        }
        onPick={(categoryId) => fill(backfillSlot, { categoryId, endSec: endOf(categoryId) })}
      />
    </Sheet>
  );
}

const openSheet = async (sec, within, isCatchingUp) =>
  openOverlay(BackfillSheet, { first: await loadGap(sec, within), within, isCatchingUp });

/** Fills the part of a gap that is on the `day`. Filling some of that leads on to the rest. */
export const openBackfill = (gap, day) => openSheet(gap.startSec, day, false);

/** The same for a whole `span`, however many days that is. It runs to now if its end is null. */
export const openCatchingUp = ({ startSec, endSec }) =>
  openSheet(startSec, { startSec, endSec: endSec ?? Infinity }, true);
