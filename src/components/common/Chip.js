import { RADIUS, TARGET, themedStyles } from '../../theme';
import { Dot } from './Dot';
import { Icon } from './Icon';
import { Touch } from './Touch';
import { Txt } from './Txt';

/**
 * A small capsule. With `isChosen` it is a radio button, or a checkbox if `role` says so; without, a button.
 * Its title is cut after two lines, unless it `isUncut`.
 */
export function Chip({ title, label = title, icon, trailingIcon, dot, isChosen, isUncut, role, style, ...props }) {
  const styles = useStyles();
  const ink = isChosen ? 'onStrong' : 'text';
  return (
    <Touch
      label={label}
      role={role ?? (isChosen === undefined ? 'button' : 'radio')}
      aria-checked={isChosen}
      style={[styles.chip, isChosen && styles.chosen, style]}
      {...props}
    >
      {dot && <Dot color={dot} />}
      {icon && <Icon name={icon} size={16} color={isChosen ? ink : 'plum'} />}
      <Txt variant="strong" color={ink} lines={isUncut ? undefined : 2} style={styles.title}>
        {title}
      </Txt>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={isChosen ? ink : 'muted'} />}
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 2,
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  chosen: { backgroundColor: colors.strong, borderColor: colors.strong },
  title: { flexShrink: 1 },
}));
