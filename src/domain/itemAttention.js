// What about an item in use the keeper may want to act on. The `present` is { today, nowSec, zone }.
import { addDays, daysApart } from './dates';
import { isRetired, lifespanProgress, warrantyEndOf } from './itemFigures';
import { planStanding } from './upkeepPlans';
import { dateAt, dayStartSec } from './zones';

const WARRANTY_NOTICE_DAYS = 30;
const IDLE_DAYS = 90;
const MEAN_MONTH_DAYS = 365.2425 / 12;

const REASONS_BY_URGENCY = ['warranty', 'upkeep', 'lifespan', 'unused'];

export const warrantyNoticeOn = (endsOn) => addDays(endsOn, -WARRANTY_NOTICE_DAYS);

/** The date from which a concern has been listed. */
const BEGINNINGS = {
  warranty: ({ endsOn }) => warrantyNoticeOn(endsOn),
  lifespan: ({ endsOn }) => endsOn,
  unused: ({ lastSec }, zone) => addDays(dateAt(lastSec, zone), IDLE_DAYS),
};

/** Roughly how many days are left of so many months. Calendar arithmetic is slow, and most items are far from any end. */
const daysLeftOf = (months, { daysOwned }) => months * MEAN_MONTH_DAYS - daysOwned;

const isFarFromWarrantyEnd = ({ warrantyMonths }, figures) =>
  warrantyMonths && Math.abs(daysLeftOf(warrantyMonths, figures)) > 2 * WARRANTY_NOTICE_DAYS;

/** Upkeep that is due is done, not dismissed. */
export const isDismissible = ({ reason }) => reason in BEGINNINGS;

/**
 * The concerns of `rows` ({ item, figures }), the most urgent first. Each is { item, reason } with the `endsOn` of a
 * warranty or lifespan, the `plan` and `standing` of upkeep, or the `lastSec` of use. What has never been used is not
 * called unused: nobody records sitting on the sofa.
 */
export function listConcerns(rows, present) {
  const { today, zone } = present;
  const noticeEndsOn = addDays(today, WARRANTY_NOTICE_DAYS);
  const idleBeforeSec = dayStartSec(addDays(today, 1 - IDLE_DAYS), zone);
  const byReason = Object.fromEntries(REASONS_BY_URGENCY.map((reason) => [reason, []]));

  for (const { item, figures } of rows) {
    if (isRetired(item)) continue;
    const raise = (reason, facts) => {
      const isDismissed = item.dismissedOn && BEGINNINGS[reason]?.(facts, zone) <= item.dismissedOn;
      if (!isDismissed) byReason[reason].push({ item, reason, ...facts });
    };
    const endsOn = !isFarFromWarrantyEnd(item, figures) && warrantyEndOf(item);
    if (endsOn && endsOn >= today && endsOn <= noticeEndsOn) raise('warranty', { endsOn });
    for (const plan of item.plans) {
      const standing = planStanding(plan, item, present);
      if (standing.isDue) raise('upkeep', { plan, standing });
    }
    const lifespan =
      daysLeftOf(item.lifespanMonths, figures) > MEAN_MONTH_DAYS ? null : lifespanProgress(item, figures);
    if (lifespan?.share > 1) raise('lifespan', { endsOn: lifespan.endsOn });
    if (figures.lastSec !== null && figures.lastSec < idleBeforeSec) raise('unused', { lastSec: figures.lastSec });
  }
  byReason.warranty.sort((a, b) => daysApart(b.endsOn, a.endsOn));
  return Object.values(byReason).flat();
}
