import { useEffect, useReducer, useState } from 'react';
import { blockToDraft, savedEntryId } from '../../domain/blockDraft';
import { holdsDetails } from '../../domain/blockFields';
import { TEXT_LIMITS } from '../../domain/text';
import { runAction } from '../../hooks/actions';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { saveBlockDraft } from '../../services/blockEditor';
import { deleteBlock } from '../../services/ledgerEdits';
import { hideNotice } from '../../store/notice';
import { showProblem } from '../../store/problem';
import { askToDelete } from '../common/Dialog';
import { FormBody } from '../common/FormBody';
import { formPart } from '../common/formPart';
import { goBack } from '../common/Screen';
import { TextField } from '../common/TextField';
import { Txt } from '../common/Txt';
import { askAboutConflicts } from '../item/askAboutConflicts';
import { trackAsItem } from '../item/trackAsItem';
import { BlockActions } from '../ledger/BlockActions';
import { PhotoField } from '../photo/PhotoField';
import { BlockSlab } from './BlockSlab';
import { DetailTiles } from './DetailTiles';
import { EmotionField } from './EmotionField';
import { EntryList } from './EntryList';
import { LinkedNames, SameAsBefore } from './LinkedNames';
import { MetricList } from './MetricList';
import { TimesCard } from './TimesCard';

const Emotion = formPart(['emotion'], function Emotion({ form }) {
  return <EmotionField value={form.values.emotion} onChange={(emotion) => form.set({ emotion })} />;
});

/** `reopen` starts the form afresh from the stored block. */
export function BlockForm({ block, names, previous, next, previousChoices, reopen }) {
  const { t, decimalMark } = useFormat();
  const [base] = useState(() => blockToDraft(block, names, decimalMark));
  const form = useForm(base, { kind: 'block', id: block.id });
  // Each tap on the photo tile mounts the field afresh, which opens its choice of library or camera.
  const [photoRequests, requestPhoto] = useReducer((count) => count + 1, 0);
  // A notice's Undo could take away the very block being edited.
  useEffect(() => void hideNotice(), []);

  /** Resolves to the stored id of the entry that is to be tracked as an item, if one is. */
  async function save(values, { trackedRowId, ...options } = {}) {
    const step = await askAboutConflicts(values, (draft, answer) =>
      runAction(saveBlockDraft, { blockId: block.id, base, draft, decimalMark, ...options, ...answer }),
    );
    return trackedRowId && savedEntryId(step, block.id, values, trackedRowId);
  }
  const leave = (entryId) =>
    entryId
      ? reopen()
          .then(() => trackAsItem(entryId))
          .catch(showProblem)
      : goBack();

  async function remove() {
    const question = { title: t('block.deleteTitle'), message: t('block.deleteMessage') };
    if ([base, form.values].some(holdsDetails) && !(await askToDelete(question))) return false;
    return runAction(deleteBlock, { blockId: block.id });
  }

  return (
    <FormBody form={form} onSave={save} onDelete={remove} onDone={leave}>
      <BlockSlab form={form} block={block} names={names} />
      <TimesCard form={form} block={block} previous={previous} next={next} />
      <DetailTiles form={form} block={block} onAddPhoto={requestPhoto} />
      <SameAsBefore form={form} block={block} choices={previousChoices} />
      <LinkedNames form={form} />
      {(photoRequests > 0 || base.photos.length > 0 || form.values.photos.length > 0) && (
        <PhotoField key={photoRequests} form={form} label={t('kinds.photo')} startsOpen={photoRequests > 0} />
      )}
      {form.values.entries.length > 0 && <EntryList form={form} block={block} />}
      {form.values.metrics.length > 0 && <MetricList form={form} block={block} />}
      <Emotion form={form} />
      <TextField
        label={t('common.note')}
        placeholder={t('block.notePrompt')}
        multiline
        limit={TEXT_LIMITS.note}
        {...form.field('note')}
      />
      {form.isDirty ? (
        <Txt variant="small" color="muted">
          {t('block.saveFirst')}
        </Txt>
      ) : (
        <BlockActions block={block} previous={previous} next={next} onDone={goBack} />
      )}
    </FormBody>
  );
}
