import { conflictRefusal, mendingOf } from '../../domain/itemConflicts';
import { currentFormat } from '../../hooks/useFormat';
import { ask } from '../common/Dialog';

/**
 * Runs `save(draft, { isConfirmed })`. Where that would make an item's records contradict each other, it asks first,
 * and offers the date that would fit. Going back leaves the refusal to the form.
 */
export async function askAboutConflicts(draft, save) {
  try {
    return await save(draft, { isConfirmed: false });
  } catch (error) {
    const conflicts = error.offer?.conflicts;
    if (!conflicts) throw error;
    const format = currentFormat();
    const { t } = format;
    const mending = mendingOf(conflicts, draft);
    const answer = await ask({
      icon: 'calendar-outline',
      color: 'orange',
      title: t('item.conflicts.title'),
      message: conflicts.map((conflict) => format.error(conflictRefusal(conflict))).join('\n\n'),
      actions: [
        mending && {
          title: t(`item.conflicts.use.${mending.field}`, { date: format.date(mending.date) }),
          value: 'mend',
        },
        { title: t('item.conflicts.saveAnyway'), kind: 'soft' },
      ].filter(Boolean),
      cancel: t('discard.keep'),
    });
    if (!answer) throw error;
    if (answer === 'mend') return askAboutConflicts({ ...draft, [mending.field]: mending.date }, save);
    return save(draft, { isConfirmed: true });
  }
}
