import { FlatList, StyleSheet } from 'react-native';
import { STEP_LIFE_DAYS } from '../../domain/steps';
import { runAction } from '../../hooks/actions';
import { usePagedQuery } from '../../hooks/data';
import { sweepPhotos } from '../../hooks/photos';
import { useFormat } from '../../hooks/useFormat';
import { describeFields, describeStep } from '../../i18n/steps';
import { deleteHistory, loadStepPage } from '../../services/history';
import { hideNotice } from '../../store/notice';
import { RADIUS } from '../../theme';
import { Blank } from '../common/Blank';
import { Card } from '../common/Card';
import { ask } from '../common/Dialog';
import { IconButton } from '../common/IconButton';
import { Loaded } from '../common/Loaded';
import { Row } from '../common/Row';
import { CONTENT, Screen } from '../common/Screen';
import { Txt } from '../common/Txt';
import { reverseStep } from './stepActions';

async function askAndClear(t) {
  const isSure = await ask({
    icon: 'trash-outline',
    color: 'coral',
    title: t('history.clearTitle'),
    message: t('history.clearMessage'),
    actions: [{ title: t('history.clear'), kind: 'danger' }],
  });
  if (!isSure) return;
  hideNotice();
  await runAction(deleteHistory);
  await sweepPhotos();
}

function StepRow({ step }) {
  const format = useFormat();
  const details = [
    step.isUndone && format.t('history.isUndone'),
    format.when(step.takenSec),
    describeFields(step, format),
  ];
  return (
    <Card flush style={[styles.card, step.isUndone && styles.undone]}>
      <Row
        icon={step.isUndone ? 'arrow-redo-outline' : 'arrow-undo-outline'}
        isUncut
        title={describeStep(step, format)}
        detail={details.filter(Boolean).join(' · ')}
        onPress={() => reverseStep(step, { others: step.stepsBetween, alwaysAsks: true })}
      />
    </Card>
  );
}

/** Every step that is kept, the latest first. A tap goes back, or forward, to it. */
export function HistoryList() {
  const { t } = useFormat();
  const query = usePagedQuery(loadStepPage);
  const steps = query.data?.pages.flatMap((page) => page.rows) ?? [];
  const words = { days: STEP_LIFE_DAYS };
  const clear = steps.length > 0 && (
    <IconButton icon="trash-outline" color="coral" label={t('history.clear')} onPress={() => askAndClear(t)} />
  );
  return (
    <Screen title={t('history.title')} action={clear || null}>
      <FlatList
        data={steps}
        keyExtractor={(step) => String(step.stepId)}
        renderItem={({ item }) => <StepRow step={item} />}
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        contentContainerStyle={[CONTENT, styles.list]}
        ListHeaderComponent={steps.length ? <Txt color="muted">{t('history.about', words)}</Txt> : null}
        ListFooterComponent={
          <Loaded query={query}>
            {() => !steps.length && <Blank icon="time-outline" message={t('history.empty', words)} />}
          </Loaded>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  card: { marginTop: 8, paddingVertical: 0, borderRadius: RADIUS.tile },
  undone: { backgroundColor: 'transparent', borderStyle: 'dashed', boxShadow: 'none' },
});
