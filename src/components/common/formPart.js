import { memo } from 'react';
import { useShallow } from 'zustand/react/shallow';

/** The object or list of the last drawing, for as long as a new one holds the same. */
export const useSame = (value) => useShallow((latest) => latest)(value);

// The error of a row is kept under `list.id.field`.
const only = (fields, byField) =>
  Object.fromEntries(Object.entries(byField).filter(([name]) => fields.includes(name.split('.')[0])));

/**
 * Makes a part of a form that a key in another part does not draw again. The `form` that reaches `Component` holds the
 * values, errors and arrivals of its `fields` alone: a list of names, or a function from its props to one.
 */
export function formPart(fields, Component) {
  const Part = memo(Component);
  return function FormPart({ form, ...props }) {
    const names = typeof fields === 'function' ? fields(props) : fields;
    const { subject, start, resumed, set, clear, expect, hasChanges } = form;
    const values = useSame(only(names, form.values));
    const errors = useSame(only(names, form.errors));
    const arrivals = useSame(form.arrivals.filter(({ field }) => names.includes(field)));
    const part = useSame({ subject, start, resumed, set, clear, expect, hasChanges, values, errors, arrivals });
    return <Part form={part} {...props} />;
  };
}
