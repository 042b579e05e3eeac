import { StyleSheet } from 'react-native';
import { TARGET } from '../../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { FILL } from './Layout';
import { Touch } from './Touch';
import { Txt } from './Txt';

/** A labelled checkbox. */
export function Tick({ title, value, onChange, error, leading }) {
  return (
    <Field error={error}>
      <Touch role="checkbox" label={title} aria-checked={value} onPress={() => onChange(!value)} style={styles.tick}>
        <Icon name={value ? 'checkbox' : 'square-outline'} size={24} color={value ? 'plum' : 'outline'} />
        {leading}
        <Txt variant="field" lines={2} style={FILL}>
          {title}
        </Txt>
      </Touch>
    </Field>
  );
}

const styles = StyleSheet.create({ tick: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 } });
