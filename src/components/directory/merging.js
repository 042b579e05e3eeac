import { STEP_LIFE_DAYS } from '../../domain/steps';
import { runAction } from '../../hooks/actions';
import { callService } from '../../hooks/data';
import { currentFormat } from '../../hooks/useFormat';
import { loadMergeOffer, mergeRecords } from '../../services/merging';
import { ask } from '../common/Dialog';
import { pickStoredName } from '../link/pickStoredName';

/** Says what merging a `pair` (see `services/merging.js`) would do. Resolves to the step if the keeper agrees. */
async function askToMerge(pair) {
  const format = currentFormat();
  const { t } = format;
  const { gone, kept, setAside } = await callService(loadMergeOffer, pair, format);
  const blocksOf = ({ name, blocks }) => t('merging.blocks', { name, count: blocks });
  const paragraphs = [
    `${blocksOf(gone)}\n${blocksOf(kept)}`,
    t(`merging.follows.${pair.kind}`, { name: kept.name }),
    kept.isArchived && !gone.isArchived && t('merging.unarchived', { name: kept.name }),
    setAside.length && [t('merging.setAside'), ...setAside].join('\n'),
    t('merging.undoable', { days: STEP_LIFE_DAYS }),
  ];
  const isAgreed = await ask({
    icon: 'git-merge-outline',
    title: t('merging.title', { gone: gone.name, kept: kept.name }),
    message: paragraphs.filter(Boolean).join('\n\n'),
    actions: [{ title: t('merging.action') }],
  });
  return isAgreed && runAction(mergeRecords, pair, format);
}

/** Runs a form's `save`. Where all that is wrong with a stored record's `draft` is a taken name, it offers to merge. */
export async function saveOrMerge(kind, draft, save) {
  try {
    return await save(draft);
  } catch (error) {
    const { name, ...otherFaults } = error.byField ?? {};
    const twin = draft.id && !Object.keys(otherFaults).length && name?.offer?.twin;
    const step = twin && (await askToMerge({ kind, goneId: draft.id, keptId: twin.id, draft }));
    if (!step) throw error;
    return step;
  }
}

/** The item whose page is open stays, and takes in another. */
export async function mergeIntoItem({ id, name }) {
  const title = currentFormat().t('merging.pickItem', { name });
  const other = await pickStoredName({ kind: 'item', title, exceptId: id });
  if (other) await askToMerge({ kind: 'item', goneId: other.id, keptId: id });
}
