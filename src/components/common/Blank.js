import { StyleSheet } from 'react-native';
import { IconDisc } from './IconDisc';
import { Down } from './Layout';
import { Txt } from './Txt';

/** Stands where there is nothing to show, and says what to do next. Children are its buttons. */
export function Blank({ icon, color, title, message, children }) {
  return (
    <Down gap={12} style={styles.blank}>
      {icon && <IconDisc name={icon} color={color} size={56} />}
      {title ? (
        <Txt variant="heading" role="heading" aria-level={2} style={styles.centred}>
          {title}
        </Txt>
      ) : null}
      <Txt color="muted" style={styles.centred}>
        {message}
      </Txt>
      {children}
    </Down>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', paddingVertical: 32, paddingHorizontal: 24 },
  centred: { textAlign: 'center' },
});
