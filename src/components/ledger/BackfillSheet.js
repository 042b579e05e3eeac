import { useState } from 'react';
import { DAY_SEC, HOUR_SEC } from '../../domain/dates';
import { slotBetween } from '../../domain/edits/fill';
import { freshSpan } from '../../domain/spanPicks';
import { useCategories } from '../../hooks/categories';
import { runAction } from '../../hooks/actions';
import { callService } from '../../hooks/data';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { backfillSlot, extendOverSlot } from '../../services/ledgerEdits';
import { loadSlot } from '../../services/ledgerReads';
import { openOverlay } from '../../store/overlays';
import { useTicker } from '../../store/ticker';
import { CategoryChips } from '../category/CategoryChips';
import { Chip } from '../common/Chip';
import { ErrorLine } from '../common/Field';
import { Across, Down } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Tick } from '../common/Tick';
import { SpanFields, refuseFaultySpan, whatWasIt } from './SpanFields';

/** The whole gap around `sec`, and as `part` what the day shows of it. */
async function loadGap(sec, day) {
  const { previous, next } = await callService(loadSlot, sec);
  const slot = slotBetween(previous, next, useTicker.getState().nowSec);
  const part = { startSec: Math.max(slot.startSec, day.startSec), endSec: Math.min(slot.endSec, day.endSec) };
  return { slot, part };
}

/** Where to suggest ending beyond midnight: at the neighbour if it is near, and otherwise an hour out. */
const beyond = (midnightSec, edgeSec) =>
  Math.abs(edgeSec - midnightSec) < DAY_SEC ? edgeSec : midnightSec + Math.sign(edgeSec - midnightSec) * HOUR_SEC;

const freshValues = ({ part }) => ({ ...freshSpan(part), keepRunning: false });

function BackfillSheet({ first, day, close }) {
  const format = useFormat();
  const { t } = format;
  const { byId } = useCategories();
  // `waiting` holds an instant of each piece that is left of the gap, besides the one shown.
  const [{ slot, part, waiting }, setGap] = useState({ ...first, waiting: null });
  const form = useForm(freshValues(first));
  const { startSec, endSec, keepRunning } = form.values;
  const reachesBack = startSec !== null && startSec < part.startSec;
  const reachesOn = endSec > part.endSec;
  const endsNow = !slot.next && endSec === slot.endSec;

  const fill = (edit, options) =>
    form.submit(async () => {
      refuseFaultySpan(form.values);
      await runAction(edit, {
        slotSec: part.startSec,
        startSec,
        endSec,
        keepRunning: endsNow && keepRunning,
        ...options,
      });
      const [nextSec, ...later] = [
        ...(endSec < part.endSec ? [Math.max(endSec, part.startSec)] : []),
        ...(startSec > part.startSec ? [part.startSec] : []),
        ...(waiting ?? []),
      ];
      if (nextSec === undefined) return close(true);
      const rest = await loadGap(nextSec, day);
      setGap({ ...rest, waiting: later });
      return form.set(freshValues(rest));
    });

  const extension = (side, icon, labelKey, options) => {
    const category = byId[slot[side].categoryId];
    return (
      <Chip
        dot={category.color}
        trailingIcon={icon}
        title={t('ledger.backfill.extend', { category: category.title })}
        label={t(labelKey, { category: category.title })}
        onPress={() => fill(extendOverSlot, { side, ...options })}
      />
    );
  };

  return (
    <Sheet
      title={t(waiting ? 'ledger.backfill.rest' : 'ledger.backfill.title', { span: format.span(part) })}
      close={close}
    >
      <Down gap={4}>
        <SpanFields form={form} limits={slot} likely={part} withDate={reachesBack || reachesOn} />
        {slot.startSec < part.startSec && (
          <Tick
            title={t('ledger.backfill.before')}
            value={reachesBack}
            onChange={(on) =>
              form.set({ movedEdge: null, startSec: on ? beyond(part.startSec, slot.startSec) : part.startSec })
            }
          />
        )}
        {slot.endSec > part.endSec && (
          <Tick
            title={t('ledger.backfill.after')}
            value={reachesOn}
            onChange={(on) =>
              form.set({ movedEdge: null, endSec: on ? beyond(part.endSec, slot.endSec) : part.endSec })
            }
          />
        )}
        {endsNow && <Tick title={t('ledger.backfill.keepRunning')} {...form.field('keepRunning')} />}
      </Down>
      <Across wrap>
        {slot.previous &&
          startSec === slot.startSec &&
          extension('previous', 'arrow-down', 'ledger.backfill.extendForward')}
        {slot.next && endSec === slot.endSec && extension('next', 'arrow-up', 'ledger.backfill.extendBack')}
      </Across>
      <ErrorLine error={form.error} />
      <CategoryChips
        label={whatWasIt(form.values, format)}
        onPick={(categoryId) => fill(backfillSlot, { categoryId })}
      />
    </Sheet>
  );
}

/** Filling part of the gap leads on to the rest of it. */
export const openBackfill = async (gap, day) =>
  openOverlay(BackfillSheet, { first: await loadGap(gap.startSec, day), day });
