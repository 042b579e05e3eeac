import { i18n } from '../../i18n';
import { askToDelete } from '../common/Dialog';

/** Asks before it calls `remove`. Resolves to whether it did, as a form's `onDelete` must. */
export async function confirmDelete(name, message, remove) {
  if (!(await askToDelete({ title: i18n.t('common.deleteNamed', { name }), message }))) return false;
  await remove();
  return true;
}
