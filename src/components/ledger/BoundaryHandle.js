import { memo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useFormat } from '../../hooks/useFormat';
import { HOLD_MS } from './Band';
import { MarginButton, marginPlace } from './MarginButton';
import { useScrollStop } from './scrollStop';

/** The time between two touching blocks. A hold and then a drag moves it; a tap opens the sheet that does the same. */
export const BoundaryHandle = memo(function BoundaryHandle({ index, top, sec, storedSec, category, isHeld, actions }) {
  const { t, time, marginTime } = useFormat();
  // A finger that moves before the hold is over fails the gesture, and scrolls.
  const drag = Gesture.Pan()
    .withTestId(`boundary-${index}`)
    .runOnJS(true)
    .activateAfterLongPress(HOLD_MS)
    .onStart((event) => actions.grab(index, event.absoluteY))
    .onUpdate((event) => actions.drag(index, event.absoluteY))
    .onEnd((event, isComplete) => actions.drop(index, event.absoluteY, isComplete));
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View ref={useScrollStop(isHeld)} collapsable={false} style={marginPlace(top, isHeld)}>
        <MarginButton
          text={marginTime(sec)}
          label={t('ledger.boundary.with', { category, time: time(storedSec) })}
          look={isHeld ? 'held' : 'plain'}
          onPress={() => actions.open(index)}
        />
      </View>
    </GestureDetector>
  );
});
