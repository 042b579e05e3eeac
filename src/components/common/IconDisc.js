import { View } from 'react-native';
import { useColors, wash } from '../../theme';
import { Icon } from './Icon';

/** An icon on a tint of its own colour. */
export function IconDisc({ name, color = 'plum', size = 40 }) {
  const backgroundColor = wash(useColors()[color]);
  const shape = { width: size, height: size, borderRadius: size / 2, alignItems: 'center', justifyContent: 'center' };
  return (
    <View style={[shape, { backgroundColor }]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}
