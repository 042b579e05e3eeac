import { Text } from 'react-native';
import { TYPE, themedStyles, useColors } from '../../theme';

// Twice the size is what WCAG asks; past that, fixed-height parts such as the tab bar break.
const MAX_FONT_SCALE = 2;

/** `variant` is a key of TYPE and `color` a key of the palette. `lines` cuts longer text short. */
export function Txt({ variant = 'body', color = variant === 'label' ? 'muted' : 'text', lines, style, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Text
      numberOfLines={lines}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles(() => TYPE);
