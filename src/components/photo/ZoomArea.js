import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { FILL } from '../common/Layout';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

const within = (value, low, high) => Math.min(high, Math.max(low, value));

function createZoom(onSwipe) {
  const shift = new Animated.ValueXY();
  const zoom = new Animated.Value(1);
  let area = { width: 0, height: 0 };
  let view = { x: 0, y: 0, scale: 1 };
  let hasPinched = false;

  /** Never pulls an edge of the content inside the area. */
  function show({ x, y, scale }) {
    const held = (offset, length) => within(offset, (length * (1 - scale)) / 2, (length * (scale - 1)) / 2);
    view = { x: held(x, area.width), y: held(y, area.height), scale };
    shift.setValue(view);
    zoom.setValue(scale);
  }

  /** Keeps what is under the point where it is. */
  function zoomAt(pointX, pointY, wanted) {
    const scale = within(wanted, 1, MAX_SCALE);
    const moved = (offset, fromCentre) => fromCentre - ((fromCentre - offset) * scale) / view.scale;
    show({ x: moved(view.x, pointX - area.width / 2), y: moved(view.y, pointY - area.height / 2), scale });
  }

  const isPaging = () => view.scale === 1 && !hasPinched;

  // Not inline: Babel makes worklets of inline gesture callbacks, which see `view` only as it first was.
  const on = {
    touch: () => (hasPinched = false),
    pinch({ focalX, focalY, scaleChange }) {
      hasPinched = true;
      zoomAt(focalX, focalY, view.scale * scaleChange);
    },
    doubleTap: ({ x, y }) => zoomAt(x, y, view.scale > 1 ? 1 : DOUBLE_TAP_SCALE),
    drag({ changeX, changeY, translationX }) {
      if (isPaging()) shift.x.setValue(translationX);
      else show({ ...view, x: view.x + changeX, y: view.y + changeY });
    },
    release({ translationX }) {
      show(view);
      if (isPaging() && Math.abs(translationX) > SWIPE_DISTANCE) onSwipe(-Math.sign(translationX));
    },
  };
  const gestures = [
    Gesture.Pinch().onChange(on.pinch),
    Gesture.Tap().numberOfTaps(2).maxDistance(20).onStart(on.doubleTap),
    Gesture.Pan().averageTouches(true).onBegin(on.touch).onChange(on.drag).onEnd(on.release),
  ];

  return {
    gesture: Gesture.Simultaneous(...gestures.map((gesture) => gesture.runOnJS(true))),
    transform: [...shift.getTranslateTransform(), { scale: zoom }],
    measure: (event) => (area = event.nativeEvent.layout),
  };
}

/** Pinch or tap twice to zoom, and drag to look around. Unzoomed, a swipe calls the first `onSwipe` with 1 or -1. */
export function ZoomArea({ onSwipe, children }) {
  const [{ gesture, transform, measure }] = useState(() => createZoom(onSwipe));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={measure} style={styles.area}>
        <Animated.View style={[FILL, { transform }]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' } });
