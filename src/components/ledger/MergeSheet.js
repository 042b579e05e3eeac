import { EMOTION_FACES } from '../../domain/block';
import { inspectMerge } from '../../domain/edits/reshape';
import { runAction } from '../../hooks/actions';
import { callService } from '../../hooks/data';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { mergeBlocks } from '../../services/ledgerEdits';
import { loadDetailNames } from '../../services/ledgerReads';
import { openOverlay } from '../../store/overlays';
import { Choices } from '../common/Choices';
import { FormSheet } from '../common/FormSheet';
import { Txt } from '../common/Txt';

const merge = (pair, choices) => runAction(mergeBlocks, { blockIds: pair.map((block) => block.id), ...choices });

function MergeSheet({ pair, conflicts, linksDiffer, named, close }) {
  const { t, span } = useFormat();
  const [first, second] = pair;
  const form = useForm({});
  const titleOf = {
    emotion: (emotion) => `${EMOTION_FACES[emotion]} ${t(`emotions.${emotion}`)}`,
    todoId: (id) => named[id].title,
  };
  return (
    <FormSheet
      title={t('ledger.merge.title', { span: span({ startSec: first.startSec, endSec: second.endSec }) })}
      saveTitle={t('ledger.merge.action')}
      form={form}
      isDirty={false}
      onSave={(choices) => merge(pair, choices)}
      close={close}
    >
      {conflicts.map((key) => (
        <Choices
          key={key}
          label={t('ledger.merge.which', { field: t(`block.fields.${key}`) })}
          options={pair.map((block) => ({ value: block[key], title: (titleOf[key] ?? String)(block[key]) }))}
          {...form.field(key)}
        />
      ))}
      {linksDiffer && <Txt>{t('ledger.merge.links')}</Txt>}
    </FormSheet>
  );
}

/** Merges at once where there is nothing to ask or tell. Resolves to something true once merged. */
export async function openMerge(...pair) {
  const { conflicts, linksDiffer } = inspectMerge(...pair);
  if (!conflicts.length && !linksDiffer) return merge(pair);
  return openOverlay(MergeSheet, { pair, conflicts, linksDiffer, named: await callService(loadDetailNames, pair) });
}
