import { useCategories } from '../../hooks/categories';
import { useLiveQuery, usePagedQuery, useScreenQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadPresent } from '../../services/present';
import { loadDoneTodoPage, loadUnfinishedTodos } from '../../services/todos';
import { ToolList } from '../studio/ToolList';
import { TodoCard } from './TodoCard';

function TodoList({ query, view }) {
  const { t } = useFormat();
  const { byId } = useCategories();
  const liveTodoId = useLiveQuery(loadPresent).data?.live?.todoId;
  return (
    <ToolList
      query={query}
      draw={(todo) => <TodoCard todo={todo} category={byId[todo.categoryId]} isLive={todo.id === liveTodoId} />}
      blank={{ icon: 'checkbox-outline', message: t(`todo.empty.${view}`) }}
    />
  );
}

export function UnfinishedTodos() {
  return <TodoList query={useScreenQuery(loadUnfinishedTodos)} view="unfinished" />;
}

export function DoneTodos() {
  return <TodoList query={usePagedQuery(loadDoneTodoPage)} view="done" />;
}
