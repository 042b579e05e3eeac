import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { ErrorLinesContext } from './Field';

// Leaves the field, and its label, in sight above its error.
const ROOM_ABOVE = 220;

/** A form's fields, in a scroll view of the kind `Scroll`. Each time `failures` grows, the topmost error is brought into view. */
export function ErrorScroll({ Scroll, failures, contentStyle, children, ...props }) {
  const scroll = useRef(null);
  const content = useRef(null);
  const [lines] = useState(() => new Set());
  useEffect(() => {
    if (!failures || !lines.size) return;
    const topOf = (line) => new Promise((resolve) => line.measureLayout(content.current, (_, top) => resolve(top)));
    Promise.all([...lines].map(topOf)).then((tops) =>
      scroll.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - ROOM_ABOVE) }),
    );
  }, [failures, lines]);
  return (
    <Scroll ref={scroll} keyboardShouldPersistTaps="handled" {...props}>
      <View ref={content} collapsable={false} style={contentStyle}>
        <ErrorLinesContext value={lines}>{children}</ErrorLinesContext>
      </View>
    </Scroll>
  );
}
