import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segmented } from '../../src/components/common/Segmented';
import { ToolScreen } from '../../src/components/studio/ToolScreen';
import { DoneTodos, UnfinishedTodos } from '../../src/components/todo/TodoList';
import { editTodo } from '../../src/components/todo/TodoSheet';
import { useFormat } from '../../src/hooks/useFormat';
import { GUTTER } from '../../src/theme';

export default function TodosRoute() {
  const { t } = useFormat();
  const [view, setView] = useState('unfinished');
  const views = ['unfinished', 'done'].map((value) => ({ value, title: t(`todo.views.${value}`) }));
  const add = async () => (await editTodo()) && setView('unfinished');
  return (
    <ToolScreen title={t('studio.tools.todos')} addLabel={t('todo.add')} onAdd={add}>
      <View style={styles.views}>
        <Segmented label={t('studio.tools.todos')} options={views} value={view} onChange={setView} />
      </View>
      {view === 'done' ? <DoneTodos /> : <UnfinishedTodos />}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: GUTTER, paddingBottom: 8 } });
