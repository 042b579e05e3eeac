import { memo } from 'react';
import { Text } from 'react-native';
import { TYPE, themedStyles, useInks } from '../../theme';

// Twice the size is what WCAG asks; past that, fixed-height parts such as the tab bar break.
const MAX_FONT_SCALE = 2;

/** `variant` is a key of TYPE and `color` a key of the palette. `lines` cuts longer text short. */
export const Txt = memo(function Txt({
  variant = 'body',
  color = variant === 'label' ? 'muted' : 'text',
  lines,
  style,
  ...props
}) {
  const styles = useStyles();
  const inks = useInks();
  return (
    <Text
      numberOfLines={lines}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], inks[color], style]}
      {...props}
    />
  );
});

const useStyles = themedStyles(() => TYPE);
