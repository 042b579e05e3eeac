import { blockToDraft, withNewEntry } from '../../src/domain/blockDraft';
import { mustExist } from '../../src/domain/refusal';
import { loadBlockToEdit, saveBlockDraft } from '../../src/services/blockEditor';
import { TODAY } from './ledger';

/** Opens a block as the editor does. `save(changes)` saves its draft with those fields replaced. */
export async function openDraft({ env }, { id }, decimalMark = '.') {
  const { block, names } = mustExist(await loadBlockToEdit(env, id));
  const base = blockToDraft(block, names, decimalMark);
  const save = (changes, options) =>
    saveBlockDraft(env, { blockId: id, base, draft: { ...base, ...changes }, decimalMark, ...options });
  return { base, save };
}

/** New expenses for a draft that has none, each with the fields given. */
export const typedEntries = (...fields) =>
  fields
    .reduce((entries) => withNewEntry(entries, { direction: 'expense', currency: 'EUR', date: TODAY }), [])
    .map((entry, index) => ({ ...entry, ...fields[index] }));

export const typedName = (kind, name) => ({ kind, refId: null, name });
