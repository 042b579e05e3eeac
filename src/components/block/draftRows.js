import { rowField } from '../../domain/blockDraft';
import { parseFields } from '../../domain/refusal';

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
    /** Runs `action`, and shows its refusal at `field`. */
    attempt: (field, action) => form.submit(() => parseFields({ [rowField(list, id, field)]: action })),
    remove() {
      form.set((draft) => ({ [list]: draft[list].filter((row) => row.id !== id) }));
      form.clear(...keys(fields));
    },
  };
}
