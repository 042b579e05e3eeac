import { selectLastBlock } from '../db/blocks';
import { selectRecord } from '../db/rows';
import { selectDoneTodosBefore, selectUnfinishedTodos } from '../db/todos';
import { readDate } from '../domain/dates';
import { planStart } from '../domain/edits/live';
import { Refusal, mustExist, readFields } from '../domain/refusal';
import { TEXT_LIMITS, nameKey, readName } from '../domain/text';
import { commitEdit } from './ledgerEdits';
import { inPages } from './paging';
import { eraserOf, putRecord } from './records';

export const listUnfinishedTodos = (env) => env.db.read(selectUnfinishedTodos);
export const loadDoneTodoPage = inPages(selectDoneTodosBefore);

/** Makes a todo, or with an `id` changes one. Resolves to its id. */
export const storeTodo = (env, { id, title, categoryId = null, due }) =>
  env.db.write((sql) => {
    const fields = readFields({
      title: () => {
        if (!nameKey(title)) throw new Refusal('todo.errors.titleRequired');
        return readName(title, TEXT_LIMITS.title);
      },
      due: () => readDate(due, { optional: true }),
    });
    return putRecord(env, sql, 'todos', id, { ...fields, categoryId });
  });

const markTodo = (env, id, state) => env.db.write((sql) => putRecord(env, sql, 'todos', id, state));

export const finishTodo = (env, id) => markTodo(env, id, { status: 'done', doneSec: env.clock.nowSec() });
export const reopenTodo = (env, id) => markTodo(env, id, { status: 'open', doneSec: null });
export const eraseTodo = eraserOf('todos');

/** Makes the todo the live block, in its own category unless `categoryId` is given. Undo restores its status too. */
export const startTodo = (env, id, categoryId) =>
  commitEdit(env, 'start', async (sql, moment) => {
    const { status, doneSec, ...todo } = mustExist(await selectRecord(sql, 'todos', id));
    const category = await selectRecord(sql, 'categories', categoryId ?? todo.categoryId);
    if (!category || category.isArchived) throw new Refusal('todo.errors.needsCategory');
    const { before, after } = planStart(moment, await selectLastBlock(sql), { categoryId: category.id, todoId: id });
    return {
      before: { ...before, todos: [{ id, status, doneSec }] },
      after: { ...after, todos: [{ id, status: 'in_progress', doneSec: null }] },
    };
  });
