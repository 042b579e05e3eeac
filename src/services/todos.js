import { selectRecord, updateRecord } from '../db/rows';
import { hasTodoBlock, selectDoneTodosBefore, selectUnfinishedTodos } from '../db/todos';
import { parsePickedDate } from '../domain/dates';
import { Refusal, parseFields } from '../domain/refusal';
import { TEXT_LIMITS, nameKey, parseName } from '../domain/text';
import { writeStep } from './history';
import { applyStart } from './ledgerEdits';
import { loadPage } from './paging';
import { deleteExisting, deletedStep, savedStep, selectExisting, upsertRecord } from './records';

export const loadUnfinishedTodos = (env) => env.db.read(selectUnfinishedTodos);

export const loadDoneTodoPage = (env, cursor) => loadPage(env, selectDoneTodosBefore, cursor);

/** Makes a todo, or with an `id` changes one. */
export const saveTodo = (env, { id, title, categoryId = null, due }) =>
  writeStep(env, async (sql, moment) => {
    const fields = parseFields({
      title: () => {
        if (!nameKey(title)) throw new Refusal('todo.errors.titleRequired');
        return parseName(title, TEXT_LIMITS.title);
      },
      due: () => parsePickedDate(due, { optional: true }),
    });
    const savedId = await upsertRecord(sql, moment, 'todos', id, { ...fields, categoryId });
    return savedStep('todo', id, { id: savedId, name: fields.title });
  });

export const finishTodo = (env, id) =>
  writeStep(env, async (sql, { nowSec }) => {
    const { title } = await selectExisting(sql, 'todos', id);
    await updateRecord(sql, 'todos', id, { status: 'done', doneSec: nowSec });
    return { kind: 'finished', about: { name: title } };
  });

/** A todo that has been started goes back to being in progress. */
export const reopenTodo = (env, id) =>
  writeStep(env, async (sql) => {
    const { title } = await selectExisting(sql, 'todos', id);
    const status = (await hasTodoBlock(sql, id)) ? 'in_progress' : 'open';
    await updateRecord(sql, 'todos', id, { status, doneSec: null });
    return { kind: 'reopened', about: { name: title } };
  });

export const deleteTodo = (env, id) =>
  writeStep(env, async (sql) => deletedStep('todo', (await deleteExisting(sql, 'todos', id)).title));

/** Makes the todo the live block, in its own category or in `categoryId`, which it then keeps. */
export const startTodo = (env, { id, categoryId }) =>
  writeStep(env, async (sql, moment) => {
    const todo = await selectExisting(sql, 'todos', id);
    const category = await selectRecord(sql, 'categories', categoryId ?? todo.categoryId);
    if (!category || category.isArchived) throw new Refusal('todo.errors.needsCategory');
    await updateRecord(sql, 'todos', id, { status: 'in_progress', doneSec: null, categoryId: category.id });
    return applyStart(sql, moment, { categoryId: category.id, todoId: id });
  });
