/** Something the app declines to do. `code` is the key of its message, and `params` fill that message. */
export class Refusal extends Error {
  constructor(code, params = {}, { field = null, byField = null, offer = null, cause = null } = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.params = params;
    /** The form field at fault, if one is. */
    this.field = field;
    /** When several fields were checked together, each one's refusal by its name. */
    this.byField = byField;
    /** What a screen needs in order to offer a way out, such as the boundaries that would end an overlap. */
    this.offer = offer;
    /** The system's own error, if one led to this. */
    this.cause = cause;
  }
}

/**
 * Runs each field's parser and returns the values by field name. If any refuse, the first refusal is thrown
 * with all of them in `byField`, so that a form shows every fault at once.
 */
export function parseFields(parsers) {
  const values = {};
  const byField = {};
  for (const [field, parse] of Object.entries(parsers)) {
    try {
      values[field] = parse();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      error.field ??= field;
      Object.assign(byField, error.byField ?? { [error.field]: error });
    }
  }
  const [first] = Object.values(byField);
  if (first) throw new Refusal(first.code, first.params, { field: first.field, byField });
  return values;
}

/** Passes a loaded record through, or refuses when it has been deleted in the meantime. */
export function mustExist(record) {
  if (!record) throw new Refusal('errors.gone');
  return record;
}

/** The refusal that `check` throws, or null, for a screen that shows it before anything is saved. */
export function refusalOf(check) {
  try {
    check();
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
