import { useCategories } from '../../hooks/categories';
import { usePresent } from '../../hooks/ledger';
import { useDoneTodoPages, useUnfinishedTodos } from '../../hooks/todos';
import { useFormat } from '../../hooks/useFormat';
import { ToolList } from '../studio/ToolList';
import { TodoCard } from './TodoCard';

function TodoList({ query, view }) {
  const { t } = useFormat();
  const { byId } = useCategories();
  const liveTodoId = usePresent().data?.live?.todoId;
  return (
    <ToolList
      query={query}
      draw={(todo) => <TodoCard todo={todo} category={byId[todo.categoryId]} isLive={todo.id === liveTodoId} />}
      blank={{ icon: 'checkbox-outline', message: t(`todo.empty.${view}`) }}
    />
  );
}

export function UnfinishedTodos() {
  return <TodoList query={useUnfinishedTodos()} view="unfinished" />;
}

export function DoneTodos() {
  return <TodoList query={useDoneTodoPages()} view="done" />;
}
