import { Text } from 'react-native';
import { FONT, themedStyles, wash } from '../../theme';

/** The pieces of `excerptOf` with their matches marked, to go inside a `Txt`. */
export function Excerpt({ pieces }) {
  const styles = useStyles();
  return pieces.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const useStyles = themedStyles((colors) => ({
  match: { color: colors.text, fontFamily: FONT.bold, backgroundColor: wash(colors.amberFill, 0.3) },
}));
