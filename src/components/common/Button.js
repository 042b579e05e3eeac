import { memo } from 'react';
import { RADIUS, TARGET, themedStyles, wash } from '../../theme';
import { Icon } from './Icon';
import { Touch } from './Touch';
import { Txt } from './Txt';

const INK = { primary: 'onStrong', quiet: 'text', soft: 'plum', link: 'plum', danger: 'coral', onSlab: 'onSlab' };

/** A capsule. `kind` is a key of INK. `label` is spoken in place of `title` where that alone would be unclear. */
export const Button = memo(function Button({ title, label = title, icon, kind = 'primary', small, style, ...props }) {
  const styles = useStyles();
  return (
    <Touch label={label} style={[styles.button, small && styles.small, styles[kind], style]} {...props}>
      {icon && <Icon name={icon} color={INK[kind]} />}
      <Txt variant="strong" color={INK[kind]} style={styles.title}>
        {title}
      </Txt>
    </Touch>
  );
});

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: RADIUS.capsule,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  small: { minHeight: TARGET, minWidth: TARGET, paddingHorizontal: 14 },
  title: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.strong },
  quiet: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  soft: { backgroundColor: wash(colors.plum) },
  link: {},
  danger: { backgroundColor: wash(colors.coral) },
  onSlab: { backgroundColor: colors.slabLine },
}));
