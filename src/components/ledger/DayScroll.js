import { useDeferredValue, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { createStore, useStore } from 'zustand';
import { clampTo } from '../../domain/spans';
import { StickyScroll } from './StickyWords';

// A day of up to this many bands is drawn whole, so that no flick outruns it.
const MOST_BANDS = 100;
// Scrolling by less than this changes nothing of what is drawn.
const STEP = 40;

/**
 * Scrolls to each new `target` ({ sec, share }): that instant, as placed by `offsetOf`, comes to rest `share` of
 * the way down. Its ref tells which offset is in the middle of the view.
 * Calls `children` with `isDrawn(top, bottom)`. Of a new `date` only what is in view is drawn at first.
 */
export function DayScroll({ date, bandCount, contentHeight, target, offsetOf, ref, children, ...props }) {
  const scroller = useRef(null);
  // Null until the first target has been reached.
  const [scrolled] = useState(() => createStore(() => null));
  const [height, setHeight] = useState(0);
  const isMeasured = height > 0;
  const screenHeight = useWindowDimensions().height;
  // `onLayout` comes only after a first frame, which would show the wrong hours.
  useLayoutEffect(() => setHeight(scroller.current.offsetHeight ?? 0), []);

  const revealed = useRef(null);
  const reveal = useEffectEvent(() => {
    const y = clampTo(offsetOf(target.sec) - height * target.share, 0, Math.max(0, contentHeight - height));
    if (!target.animated) scrolled.setState(y);
    scroller.current.scrollTo({ y, animated: Boolean(target.animated) });
  });
  useLayoutEffect(() => {
    // A covered screen measures zero on web, and cannot scroll. Coming back is no reason to scroll again.
    if (!isMeasured || revealed.current === target) return undefined;
    revealed.current = target;
    // Android scrolls before it applies a new layout, so at once it would stop at the old content's end.
    reveal();
    const frame = requestAnimationFrame(() => reveal());
    return () => cancelAnimationFrame(frame);
  }, [target, isMeasured]);
  useImperativeHandle(ref, () => ({ middle: () => scrolled.getState() + height / 2 }), [scrolled, height]);

  const isSettled = useDeferredValue(date, null) === date;
  const isWhole = isSettled && bandCount <= MOST_BANDS;
  const offset = useStore(scrolled, (y) => (isWhole || y === null ? null : Math.floor(y / STEP) * STEP));
  const beyond = isSettled ? screenHeight : 0;
  const isDrawn = (top, bottom = top) =>
    isWhole || ((isSettled || offset !== null) && bottom >= offset - beyond && top <= offset + STEP + height + beyond);

  return (
    <StickyScroll
      ref={scroller}
      onLayout={({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height))}
      onScroll={({ nativeEvent }) => scrolled.setState(nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ height: contentHeight }}
      {...props}
    >
      {children(isDrawn)}
    </StickyScroll>
  );
}
