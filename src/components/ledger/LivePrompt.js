import { View } from 'react-native';
import { RADIUS, themedStyles, wash } from '../../theme';
import { Button } from '../common/Button';
import { Txt } from '../common/Txt';

const LONG_MESSAGE = 24;

/** One of `livePrompts.js`, on a single row where that can be done. */
export function LivePrompt({ prompt: { message, actions, isOffer } }) {
  const styles = useStyles();
  return (
    <View role={isOffer ? 'status' : 'alert'} style={[styles.strip, isOffer && styles.offer]}>
      <Txt variant={message.length > LONG_MESSAGE ? 'small' : 'strong'} lines={4} style={styles.message}>
        {message}
      </Txt>
      {actions.map((action) => (
        <Button key={action.title} small kind="quiet" {...action} style={styles.action} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    padding: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADIUS.slab,
    backgroundColor: wash(colors.orangeFill, 0.16),
  },
  offer: { backgroundColor: wash(colors.plum) },
  message: { flex: 1, paddingLeft: 14 },
  action: { maxWidth: '50%', paddingHorizontal: 12 },
}));
