import { StyleSheet } from 'react-native';
import { TextBox } from './TextField';

/** A `TextBox` that is as tall as its text. A phone's is, once it may not scroll. */
export const GrowingBox = (props) => <TextBox multiline scrollEnabled={false} style={styles.box} {...props} />;

const styles = StyleSheet.create({ box: { minHeight: 52 } });
