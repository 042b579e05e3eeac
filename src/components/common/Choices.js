import { Chip } from './Chip';
import { Field } from './Field';
import { Across } from './Layout';

/** One of a few `options` ({ value, title }), as wrapping capsules. */
export function Choices({ label, options, value, onChange, error, hint }) {
  return (
    <Field label={label} error={error} hint={hint}>
      <Across wrap role="radiogroup" aria-label={label}>
        {options.map(({ value: optionValue, ...chip }) => (
          <Chip key={optionValue} {...chip} isChosen={optionValue === value} onPress={() => onChange(optionValue)} />
        ))}
      </Across>
    </Field>
  );
}
