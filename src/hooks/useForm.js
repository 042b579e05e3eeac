import { dequal } from 'dequal/lite';
import { useRef, useState } from 'react';
import { useArrivals } from './useArrivals';
import { useFormDraft } from './useFormDraft';
import { useStable } from './useStable';

const WHOLE_FORM = '';

/**
 * A draft and its errors. Rules live in the service that saves it: its refusal is put at the field that it names,
 * and stays until that field changes. An error of no field is `form.error`.
 * With a subject, such as { kind: 'todo', id }, the draft outlives the app; its kind needs a line in `draftForms.js`.
 */
export function useForm(initial, firstSubject) {
  const [{ start, subject }] = useState({ start: initial, subject: firstSubject });
  const draft = useFormDraft(subject, start);
  const { arrivals, expect, haveArrived, giveUpAll } = useArrivals();
  const [values, setValues] = useState(draft.resumed?.values ?? start);
  // A picker can be open for minutes, and what it returns joins the values as they are by then.
  const latest = useRef(values);
  const [errors, setErrors] = useState({});
  const [failures, setFailures] = useState(0);

  /** `changes` is an object of fields, or a function from the values to one. */
  const set = (changes) => {
    const changed = typeof changes === 'function' ? changes(latest.current) : changes;
    latest.current = { ...latest.current, ...changed };
    setValues(latest.current);
    draft.keep(latest.current);
    clear(...Object.keys(changed));
  };
  const clear = (...fields) =>
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([field]) => field !== WHOLE_FORM && !fields.includes(field))),
    );

  /** Runs `action(values)`, and resolves to whether it succeeded. */
  async function submit(action) {
    try {
      await action(latest.current);
      return true;
    } catch (error) {
      setErrors(error.byField ?? { [error.field ?? WHOLE_FORM]: error });
      setFailures((count) => count + 1);
      return false;
    }
  }

  /** For when the form is saved, discarded or its record deleted. */
  function end() {
    giveUpAll();
    draft.end();
  }

  const isDirty = arrivals.length > 0 || !dequal(values, start);
  // These reach a `formPart`, which a new function would draw again.
  const actions = useStable({ set, clear, expect, hasChanges: () => isDirty });

  return {
    ...actions,
    subject,
    start,
    values,
    errors,
    error: errors[WHOLE_FORM],
    /** How often it has been refused. */
    failures,
    isDirty,
    resumed: draft.resumed,
    arrivals,
    giveUpArrivals: giveUpAll,
    /** The props of a field's control. */
    field: (name) => ({ value: values[name], onChange: (value) => set({ [name]: value }), error: errors[name] }),
    submit,
    /** The `submit` of a Save, which waits for what is on its way, and stops if some of that does not come. */
    save: async (action) => (await haveArrived()) && submit((saved) => draft.whileSaving(() => action(saved))),
    end,
  };
}
