import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { dateAt } from '../../domain/zones';
import { runAction } from '../../hooks/actions';
import { useFormat } from '../../hooks/useFormat';
import { finishTodo, reopenTodo, startTodo } from '../../services/todos';
import { chooseDay } from '../../store/selectedDay';
import { useToday } from '../../store/ticker';
import { RADIUS, TARGET } from '../../theme';
import { pickCategory } from '../category/CategoryField';
import { CategoryIcon } from '../category/CategoryIcon';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Across, FILL } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { switchActivity } from '../ledger/switchActivity';
import { editTodo } from './TodoSheet';

async function startNow(todo, category, t) {
  const isUsable = category && !category.isArchived;
  const categoryId = isUsable ? category.id : await pickCategory({ title: t('todo.startIn', { title: todo.title }) });
  if (!categoryId) return;
  await switchActivity({ id: todo.id, categoryId }, startTodo);
  chooseDay(null);
  router.dismissTo('/');
}

function timing({ status, due, doneSec }, today, format) {
  const { t } = format;
  if (status === 'done') return { words: t('todo.doneOn', { date: format.date(dateAt(doneSec, format.zone)) }) };
  if (!due) return null;
  if (due === today) return { words: t('todo.dueToday'), color: 'orange' };
  const date = format.date(due);
  return due < today ? { words: t('todo.overdue', { date }), color: 'coral' } : { words: t('todo.dueOn', { date }) };
}

export function TodoCard({ todo, category, isLive }) {
  const format = useFormat();
  const { t } = format;
  const { title, status } = todo;
  const isDone = status === 'done';
  const when = timing(todo, useToday(), format);
  const progress = status === 'in_progress' && t('todo.inProgress');
  return (
    <Card style={styles.card}>
      <IconButton
        role="checkbox"
        aria-checked={isDone}
        label={t('todo.finished', { title })}
        icon={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        color={isDone ? 'green' : 'outline'}
        size={26}
        onPress={() => runAction(isDone ? reopenTodo : finishTodo, todo.id)}
      />
      <Touch
        label={[title, category?.title, when?.words, progress].filter(Boolean).join(', ')}
        onPress={() => editTodo(todo)}
        style={styles.words}
      >
        <Txt variant="value" color={isDone ? 'muted' : 'text'} lines={4}>
          {title}
        </Txt>
        {category && (
          <Across gap={6}>
            <CategoryIcon category={category} size={14} />
            <Txt variant="small" color="muted" lines={1} style={FILL}>
              {category.title}
            </Txt>
          </Across>
        )}
        {when && (
          <Txt variant="small" color={when.color ?? 'muted'}>
            {when.words}
          </Txt>
        )}
        {progress && (
          <Across>
            <Badge title={progress} color="green" />
          </Across>
        )}
      </Touch>
      {!isDone && (
        <Button
          small
          kind="soft"
          title={t(isLive ? 'todo.live' : 'todo.startNow')}
          label={t(isLive ? 'todo.liveOf' : 'todo.startNowOf', { title })}
          disabled={isLive}
          onPress={() => startNow(todo, category, t)}
          style={styles.start}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 12, paddingLeft: 6, borderRadius: RADIUS.panel },
  words: { flex: 1, minHeight: TARGET, justifyContent: 'center', gap: 2 },
  start: { maxWidth: '40%' },
});
