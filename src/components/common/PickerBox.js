import { useFormat } from '../../hooks/useFormat';
import { useBoxStyles } from './Field';
import { Icon } from './Icon';
import { FILL } from './Layout';
import { Touch } from './Touch';
import { Txt } from './Txt';

/**
 * Looks like a text field, shows `text` (on one line, unless it `isUncut`), and opens a picker. Without an `icon` it
 * has a chevron, unless it `isBare`.
 */
export function PickerBox({ label, text, icon, leading, isInvalid, isUncut, isBare, onPress, style }) {
  const styles = useBoxStyles();
  const { t } = useFormat();
  const shown = text || t('fields.pick');
  return (
    <Touch
      label={`${label}: ${shown}`}
      onPress={onPress}
      style={[styles.box, styles.row, isInvalid && styles.invalid, style]}
    >
      {leading}
      {icon && <Icon name={icon} color={text ? 'plum' : 'muted'} />}
      <Txt variant="field" color={text ? 'text' : 'muted'} lines={isUncut ? undefined : 1} style={FILL}>
        {shown}
      </Txt>
      {!icon && !isBare && <Icon name="chevron-down" size={14} color="muted" />}
    </Touch>
  );
}
