import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider as KeyboardRoot } from 'react-native-keyboard-controller';

// The save footer rides on the keyboard, so the focused field has to clear both.
const FOOTER_CLEARANCE = 110;

/** Scrolls the focused field into view. */
export const FieldScroll = (props) => <KeyboardAwareScrollView bottomOffset={FOOTER_CLEARANCE} {...props} />;

/** Rides on top of the keyboard, which covers the home bar's inset. */
export function AboveKeyboard(props) {
  return <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }} {...props} />;
}

/** Shrinks to the room that the keyboard leaves. */
export const BesideKeyboard = (props) => <KeyboardAvoidingView behavior="padding" {...props} />;
