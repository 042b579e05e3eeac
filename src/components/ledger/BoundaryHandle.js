import { memo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { RADIUS, TARGET, themedStyles } from '../../theme';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';

export const GUTTER_WIDTH = 58;
const DRAG_SLOP = 4;

/** The time between two touching blocks. Dragging moves it; a tap opens the sheet that does the same. */
export const BoundaryHandle = memo(function BoundaryHandle({ index, top, time, label, isActive, actions }) {
  const styles = useStyles();
  const drag = Gesture.Pan()
    .withTestId(`boundary-${index}`)
    .runOnJS(true)
    .activeOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onBegin((event) => actions.grab(event.absoluteY))
    .onUpdate((event) => actions.drag(index, event.absoluteY))
    .onEnd((event, isComplete) => actions.drop(index, event.absoluteY, isComplete));
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={[styles.place, { top: top - TARGET / 2 }, isActive && styles.raised]}>
        <Touch label={label} onPress={() => actions.open(index)} style={styles.target}>
          <View style={[styles.pill, isActive && styles.active]}>
            <Txt variant="meta" color={isActive ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.2}>
              {time}
            </Txt>
          </View>
        </Touch>
      </View>
    </GestureDetector>
  );
});

const useStyles = themedStyles((colors) => ({
  place: { position: 'absolute', left: 0, width: GUTTER_WIDTH },
  raised: { zIndex: 1 },
  target: { height: TARGET, alignItems: 'center', justifyContent: 'center' },
  pill: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  active: { backgroundColor: colors.plum, borderColor: colors.plum },
}));
