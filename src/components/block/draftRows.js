import { rowField } from '../../domain/blockDraft';
import { useSame } from '../common/formPart';

/** A list's form without its values, for its rows: a key in one of them then draws no other. */
export const useRowsForm = ({ values, ...form }) => useSame(form);

/** Changing and removing one row of a draft's `list`, whose errors are kept under the given `fields`. */
export function draftRow(form, list, id, fields) {
  const keys = (names) => names.map((field) => rowField(list, id, field));
  return {
    errors: Object.fromEntries(fields.map((field) => [field, form.errors[rowField(list, id, field)]])),
    /** `mended` is the field whose error the change answers. */
    change(changes, mended) {
      form.set((draft) => ({ [list]: draft[list].map((row) => (row.id === id ? { ...row, ...changes } : row)) }));
      form.clear(...keys([mended]));
    },
    remove() {
      form.set((draft) => ({ [list]: draft[list].filter((row) => row.id !== id) }));
      form.clear(...keys(fields));
    },
  };
}

export const hasRowError = (form, list, id) =>
  Object.keys(form.errors).some((key) => key.startsWith(rowField(list, id, '')));
