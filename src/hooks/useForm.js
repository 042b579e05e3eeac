import { dequal } from 'dequal/lite';
import { useState } from 'react';

const WHOLE_FORM = '';

/**
 * A draft and its errors. Rules live in the service that saves it: its refusal is put at the field that it names,
 * and stays until that field changes. An error of no field is `form.error`.
 */
export function useForm(initial) {
  const [start] = useState(initial);
  const [values, setValues] = useState(start);
  const [errors, setErrors] = useState({});

  /** `changes` is an object of fields, or a function from the values to one. */
  const set = (changes) => {
    setValues((current) => ({ ...current, ...(typeof changes === 'function' ? changes(current) : changes) }));
    const fields = Object.keys(typeof changes === 'function' ? changes(values) : changes);
    clear(...fields);
  };
  const clear = (...fields) =>
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([field]) => field !== WHOLE_FORM && !fields.includes(field))),
    );

  return {
    values,
    errors,
    error: errors[WHOLE_FORM],
    isDirty: !dequal(values, start),
    set,
    clear,
    /** The props of a field's control. */
    field: (name) => ({ value: values[name], onChange: (value) => set({ [name]: value }), error: errors[name] }),
    /** Runs `save(values)`, and resolves to whether it succeeded. */
    async submit(save) {
      try {
        await save(values);
        return true;
      } catch (error) {
        setErrors(error.byField ?? { [error.field ?? WHOLE_FORM]: error });
        return false;
      }
    },
  };
}
