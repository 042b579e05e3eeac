import { useImperativeHandle, useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider as KeyboardRoot } from 'react-native-keyboard-controller';

// The save footer rides on the keyboard, so the focused field has to clear both.
const FOOTER_CLEARANCE = 110;
const ROOM_BELOW = 16;

/** Scrolls the focused field into view. */
export const FieldScroll = (props) => <KeyboardAwareScrollView bottomOffset={FOOTER_CLEARANCE} {...props} />;

/** Rides on top of the keyboard, which covers the home bar's inset. */
export function AboveKeyboard(props) {
  return <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }} {...props} />;
}

/** Shrinks to the room that the keyboard leaves. Its children keep the home bar's inset, which the keyboard covers. */
export function BesideKeyboard(props) {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-useSafeAreaInsets().bottom} {...props} />;
}

/** Scrolls inside `BesideKeyboard`, and keeps the focused field in view as it shrinks, which iOS does not. */
export function ShrinkingScroll({ ref, ...props }) {
  const scroll = useRef(null);
  useImperativeHandle(ref, () => scroll.current);
  const scrolled = useRef(0);
  function revealField({ nativeEvent: { layout } }) {
    // Measuring does nothing for a field that is not in here.
    TextInput.State.currentlyFocusedInput()?.measureLayout(scroll.current.getInnerViewRef(), (_, top, __, height) => {
      const y = Math.min(top, top + height + ROOM_BELOW - layout.height);
      if (y > scrolled.current) scroll.current.scrollTo({ y, animated: false });
    });
  }
  return (
    <ScrollView
      ref={scroll}
      onLayout={revealField}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      {...props}
    />
  );
}
