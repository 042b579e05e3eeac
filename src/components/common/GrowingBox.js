import { StyleSheet } from 'react-native';
import { useBoxStyles } from './Field';
import { TextBox } from './TextField';

/** A `TextBox` that is as tall as its text, unless it `scrolls`. A phone's is, once it may not scroll. */
export function GrowingBox({ scrolls = false, ...props }) {
  const { scrolling } = useBoxStyles();
  return <TextBox multiline scrollEnabled={scrolls} style={[styles.box, scrolls && scrolling]} {...props} />;
}

const styles = StyleSheet.create({ box: { minHeight: 52 } });
