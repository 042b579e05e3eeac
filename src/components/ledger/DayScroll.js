import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StickyScroll } from './StickyWords';

/**
 * Scrolls to each new `target` ({ sec, share }): that instant, as placed by `offsetOf`, comes to rest `share` of
 * the way down. Its ref tells which offset is in the middle of the view.
 */
export function DayScroll({ target, offsetOf, ref, ...props }) {
  const scroller = useRef(null);
  const scrolled = useRef(0);
  const [height, setHeight] = useState(0);
  const isMeasured = height > 0;

  const reveal = useEffectEvent(() => {
    scrolled.current = Math.max(0, offsetOf(target.sec) - height * target.share);
    scroller.current.scrollTo({ y: scrolled.current, animated: Boolean(target.animated) });
  });
  useEffect(() => {
    if (!isMeasured) return undefined;
    // Android scrolls before it applies a new layout, so at once it would stop at the old content's end.
    reveal();
    const frame = requestAnimationFrame(() => reveal());
    return () => cancelAnimationFrame(frame);
  }, [target, isMeasured]);
  useImperativeHandle(ref, () => ({ middle: () => scrolled.current + height / 2 }), [height]);

  return (
    <StickyScroll
      ref={scroller}
      // A covered screen measures zero on web; coming back must not count as a first showing.
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      showsVerticalScrollIndicator={false}
      {...props}
    />
  );
}
