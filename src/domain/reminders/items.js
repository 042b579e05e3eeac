// A warranty that is about to end, and upkeep that falls due.
import { warrantyNoticeOn } from '../itemAttention';
import { warrantyEndOf } from '../itemFigures';
import { planStanding } from '../upkeepPlans';

/**
 * When warranties and upkeep will come to need attention, as { id, reason, itemId, name } with a `date`, or with the
 * `sec` at which the live block will reach an upkeep's hours. A warranty has its `endsOn`, and upkeep its `label`.
 */
export function listItemReminders(items, present) {
  return items.flatMap((item) => {
    const about = { itemId: item.id, name: item.name };
    const endsOn = warrantyEndOf(item);
    const warranty = endsOn && { id: item.id, reason: 'warranty', endsOn, date: warrantyNoticeOn(endsOn) };
    const upkeep = item.plans.map((plan) => {
      const { dueOn, dueSec } = planStanding(plan, item, present);
      return { id: plan.id, reason: 'upkeep', label: plan.label, ...(dueOn ? { date: dueOn } : { sec: dueSec }) };
    });
    return [warranty, ...upkeep]
      .filter((reminder) => reminder?.date >= present.today || reminder?.sec > present.nowSec)
      .map((reminder) => ({ ...about, ...reminder }));
  });
}

export const describeItemReminder = ({ reason, itemId, name, label, endsOn }, { t, date }) => ({
  title: name,
  body:
    reason === 'warranty' ? t('reminders.item.warranty', { date: date(endsOn) }) : t('item.concerns.upkeep', { label }),
  target: { href: `/item/${itemId}` },
});
