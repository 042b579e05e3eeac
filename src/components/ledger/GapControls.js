import { DAY_SEC, HOUR_SEC } from '../../domain/dates';
import { useCategories } from '../../hooks/categories';
import { useFormat } from '../../hooks/useFormat';
import { Chip } from '../common/Chip';
import { ChipRail } from '../common/ChipRail';
import { Tick } from '../common/Tick';

/** Where to suggest ending beyond midnight: at the neighbour if it is near, and otherwise an hour out. */
const beyond = (midnightSec, edgeSec) =>
  Math.abs(edgeSec - midnightSec) < DAY_SEC ? edgeSec : midnightSec + Math.sign(edgeSec - midnightSec) * HOUR_SEC;

/** For a gap that goes on beyond the day shown. */
export function MidnightTicks({ form, gap: { slot, part } }) {
  const { t } = useFormat();
  const { startSec, endSec } = form.values;
  const tick = (edge, titleKey, isBeyond) =>
    slot[edge] !== part[edge] && (
      <Tick
        title={t(titleKey)}
        value={isBeyond}
        onChange={(on) => form.set({ movedEdge: null, [edge]: on ? beyond(part[edge], slot[edge]) : part[edge] })}
      />
    );
  return (
    <>
      {tick('startSec', 'ledger.backfill.before', startSec !== null && startSec < part.startSec)}
      {tick('endSec', 'ledger.backfill.after', endSec > part.endSec)}
    </>
  );
}

const SIDES = {
  previous: { edge: 'startSec', icon: 'arrow-down', labelKey: 'ledger.backfill.extendForward' },
  next: { edge: 'endSec', icon: 'arrow-up', labelKey: 'ledger.backfill.extendBack' },
};

/** A chip for each neighbour of the `slot` that touches the `span`. `onPick` hears which side it is on. */
export function ExtendChips({ slot, span, onPick }) {
  const { t } = useFormat();
  const { byId } = useCategories();
  const touching = Object.entries(SIDES).filter(([side, { edge }]) => slot[side] && span[edge] === slot[edge]);
  if (!touching.length) return null;
  return (
    <ChipRail>
      {touching.map(([side, { icon, labelKey }]) => {
        const category = byId[slot[side].categoryId];
        return (
          <Chip
            key={side}
            dot={category.color}
            trailingIcon={icon}
            title={t('ledger.backfill.extend', { category: category.title })}
            label={t(labelKey, { category: category.title })}
            onPress={() => onPick(side)}
          />
        );
      })}
    </ChipRail>
  );
}
