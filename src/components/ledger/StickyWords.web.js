import { StyleSheet, View } from 'react-native';

export { ScrollView as StickyScroll } from 'react-native';

export const StickyWords = ({ children }) => <View style={styles.sticky}>{children}</View>;

const styles = StyleSheet.create({ sticky: { position: 'sticky', top: 6 } });
