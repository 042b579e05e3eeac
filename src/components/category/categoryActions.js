import { withDescendants } from '../../domain/trees';
import { runAction } from '../../hooks/actions';
import { callService } from '../../hooks/data';
import { currentFormat } from '../../hooks/useFormat';
import { archiveCategory, deleteCategory, loadCategoryUses, restoreCategory } from '../../services/categories';
import { ask, askToDelete } from '../common/Dialog';

const say = (key, words) => currentFormat().t(`categoryManager.${key}`, words);

const askToArchive = (title, message, canArchive = true) =>
  ask({ icon: 'archive-outline', title, message, actions: canArchive ? [{ title: say('archive') }] : [] });

/** Asks first if any of the `active` categories would go with it. Resolves to whether it was archived. */
async function archive({ id, name }, active) {
  const count = withDescendants(active, id).length - 1;
  if (count && !(await askToArchive(say('archiveTitle', { name }), say('archiveMessage', { count })))) return false;
  await runAction(archiveCategory, id);
  return true;
}

export const toggleArchived = (category, active) =>
  category.isArchived ? runAction(restoreCategory, category.id) : archive(category, active);

/** Deletes an unused category after asking, and offers to archive one in use. Resolves to whether either was done. */
export async function deleteOrArchive(category, active) {
  const { id, name, isArchived } = category;
  const uses = (await callService(loadCategoryUses, id)).map(([kind, count]) => say(`uses.${kind}`, { count }));
  if (uses.length) {
    const why = say('inUse', { uses: currentFormat().list(uses) });
    const message = isArchived ? why : `${why}\n${say('archiveInstead')}`;
    return (await askToArchive(say('inUseTitle', { name }), message, !isArchived)) && archive(category, active);
  }
  const title = currentFormat().t('common.deleteNamed', { name });
  if (!(await askToDelete({ title, message: say('deleteMessage') }))) return false;
  await runAction(deleteCategory, id);
  return true;
}
