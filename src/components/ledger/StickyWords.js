import { createContext, useContext, useState } from 'react';
import { Animated, ScrollView } from 'react-native';

const ScrollOffset = createContext(null);
const AnimatedScroll = Animated.createAnimatedComponent(ScrollView);

/** The scroll view that `StickyWords` follow. They move on the UI thread, so they never lag behind it. */
export function StickyScroll({ onScroll, ...props }) {
  const [offset] = useState(() => new Animated.Value(0));
  const follow = Animated.event([{ nativeEvent: { contentOffset: { y: offset } } }], {
    useNativeDriver: true,
    listener: onScroll,
  });
  return (
    <ScrollOffset value={offset}>
      <AnimatedScroll onScroll={follow} {...props} />
    </ScrollOffset>
  );
}

/**
 * Slides a band's words down by up to `travel`, so that they stay in view once its `top` has scrolled away.
 * Outside a StickyScroll they stay put.
 */
export function StickyWords({ top, travel, children }) {
  const translateY = useContext(ScrollOffset)?.interpolate({
    inputRange: [top, top + travel],
    outputRange: [0, travel],
    extrapolate: 'clamp',
  });
  return <Animated.View style={translateY && { transform: [{ translateY }] }}>{children}</Animated.View>;
}
