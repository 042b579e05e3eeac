/**
 * Something the app declines to do. `code` is the key of its message, `params` fill that message,
 * and `field` names the form field at fault, if one is.
 */
export class Refusal extends Error {
  constructor(code, params = {}, field = null) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.params = params;
    this.field = field;
  }
}

/**
 * Runs each field's reader and returns the values by field name. If any refuse, the first refusal is thrown
 * with all of them in `byField`, so that a form shows every fault at once.
 */
export function readFields(readers) {
  const values = {};
  const byField = {};
  for (const [field, read] of Object.entries(readers)) {
    try {
      values[field] = read();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      error.field ??= field;
      Object.assign(byField, error.byField ?? { [error.field]: error });
    }
  }
  const [first] = Object.values(byField);
  if (first) throw Object.assign(new Refusal(first.code, first.params, first.field), { byField });
  return values;
}

/** Passes a loaded record through, or refuses when it has been deleted in the meantime. */
export function mustExist(record) {
  if (!record) throw new Refusal('errors.gone');
  return record;
}
