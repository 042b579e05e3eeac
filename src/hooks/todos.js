import * as service from '../services/todos';
import { pagedRead, screenRead, writeAction } from './data';
import { undoableAction } from './history';

export const useUnfinishedTodos = screenRead('unfinishedTodos', service.listUnfinishedTodos);
export const useDoneTodoPages = pagedRead('doneTodoPages', service.loadDoneTodoPage);

export const storeTodo = writeAction(service.storeTodo);
export const finishTodo = writeAction(service.finishTodo);
export const reopenTodo = writeAction(service.reopenTodo);
export const eraseTodo = writeAction(service.eraseTodo);
export const startTodo = undoableAction(service.startTodo);
