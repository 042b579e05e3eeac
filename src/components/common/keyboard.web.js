// A browser keeps the focused field in view by itself.
export { Fragment as KeyboardRoot } from 'react';
export {
  ScrollView as FieldScroll,
  ScrollView as ShrinkingScroll,
  View as AboveKeyboard,
  View as BesideKeyboard,
} from 'react-native';
