import { StyleSheet, Text, View } from 'react-native';
import { useBoxStyles } from './Field';
import { TextBox } from './TextField';

/** A browser's text area keeps its height, so it lies over an unseen copy of its text, which gives the height. */
export function GrowingBox({ scrolls, ...props }) {
  const { box, text, multiline, invalid, scrolling } = useBoxStyles();
  return (
    <View style={scrolls && scrolling}>
      {!scrolls && (
        <Text aria-hidden style={[box, text, multiline, props.isInvalid && invalid, styles.lines, styles.copy]}>
          {`${props.value || props.placeholder}\u200b`}
        </Text>
      )}
      <TextBox multiline style={[StyleSheet.absoluteFill, styles.lines, !scrolls && styles.area]} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { minHeight: 50, lineHeight: 24 },
  copy: { visibility: 'hidden' },
  area: { overflow: 'hidden' },
});
