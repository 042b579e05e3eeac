import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TARGET } from '../../theme';
import { Icon } from './Icon';
import { Touch } from './Touch';

export const IconButton = memo(function IconButton({ icon, color = 'text', size = 22, style, ...props }) {
  return (
    <Touch style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touch>
  );
});

const styles = StyleSheet.create({
  button: { width: TARGET, height: TARGET, borderRadius: TARGET / 2, alignItems: 'center', justifyContent: 'center' },
});
