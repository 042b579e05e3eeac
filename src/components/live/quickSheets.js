import { TEXT_LIMITS } from '../../domain/text';
import { runAction } from '../../hooks/actions';
import { useCategories } from '../../hooks/categories';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { saveEmotion, saveNote } from '../../services/habits';
import { openOverlay } from '../../store/overlays';
import { EmotionField } from '../block/EmotionField';
import { FormSheet } from '../common/FormSheet';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

function useTitle(block) {
  const { byId } = useCategories();
  return `${byId[block.categoryId]?.title ?? ''} ${useFormat().datedSpan(block)}`;
}

function NoteSheet({ block, close }) {
  const { t } = useFormat();
  const form = useForm({ note: block.note }, { kind: 'note', id: block.id });
  return (
    <FormSheet
      title={useTitle(block)}
      form={form}
      onSave={({ note }) => runAction(saveNote, block.id, note)}
      close={close}
    >
      <TextField
        label={t('common.note')}
        placeholder={t('block.notePrompt')}
        multiline
        autoFocus
        limit={TEXT_LIMITS.note}
        {...form.field('note')}
      />
    </FormSheet>
  );
}

function EmotionSheet({ block, close }) {
  return (
    <Sheet title={useTitle(block)} close={close}>
      <EmotionField
        value={block.emotion}
        onChange={async (emotion) => close(await runAction(saveEmotion, block.id, emotion))}
      />
    </Sheet>
  );
}

export const editNote = (block) => openOverlay(NoteSheet, { block });

export const editEmotion = (block) => openOverlay(EmotionSheet, { block });
