import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Choices } from '../common/Choices';
import { Field } from '../common/Field';
import { Across } from '../common/Layout';
import { TextBox } from '../common/TextField';

/** A number in the form's field `name`, beside its unit in the field `unitName`. `children` stand in for the number. */
export function QuantityField({ form, name, unitName, units, label, hint, children }) {
  const { t } = useFormat();
  const { error, ...input } = form.field(name);
  return (
    <Field label={label} error={error} hint={hint}>
      <Across wrap>
        {children ? null : (
          <TextBox label={label} inputMode="decimal" isInvalid={Boolean(error)} style={styles.number} {...input} />
        )}
        <Choices
          options={units.map((value) => ({ value, title: t(`item.units.${value}`) }))}
          value={form.values[unitName]}
          onChange={(unit) => form.set({ [unitName]: unit, [name]: input.value })}
        />
      </Across>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({ number: { flexGrow: 1, width: 64 } });
