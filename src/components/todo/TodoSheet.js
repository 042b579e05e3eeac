import { TEXT_LIMITS } from '../../domain/text';
import { runAction } from '../../hooks/actions';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { deleteTodo, saveTodo } from '../../services/todos';
import { openOverlay } from '../../store/overlays';
import { CategoryField } from '../category/CategoryField';
import { DateField } from '../common/DateField';
import { FormSheet } from '../common/FormSheet';
import { TextField } from '../common/TextField';
import { confirmDelete } from '../studio/confirmDelete';

function TodoSheet({ todo, close }) {
  const { t } = useFormat();
  const { id, title = '', categoryId = null, due = null } = todo ?? {};
  const form = useForm({ id, title, categoryId, due }, { kind: 'todo', id });
  return (
    <FormSheet
      title={t(id ? 'todo.edit' : 'todo.new')}
      form={form}
      onSave={(draft) => runAction(saveTodo, draft)}
      onDelete={id && (() => confirmDelete(title, t('todo.deleting'), () => runAction(deleteTodo, id)))}
      close={close}
    >
      <TextField label={t('todo.title')} limit={TEXT_LIMITS.title} autoFocus={!id} {...form.field('title')} />
      <CategoryField optional {...form.field('categoryId')} />
      <DateField optional label={t('todo.due')} {...form.field('due')} />
    </FormSheet>
  );
}

/** Edits a todo, or makes one. Resolves to the step once saved. */
export const editTodo = (todo) => openOverlay(TodoSheet, { todo });
