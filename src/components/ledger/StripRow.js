import { themedStyles } from '../../theme';
import { Across } from '../common/Layout';
import { DayStrip } from './DayStrip';

/** The head of the day's card: its strip, and any buttons beside that. */
export function StripRow({ setTarget, children, ...strip }) {
  const styles = useStyles();
  return (
    <Across gap={0} style={[styles.row, !children && styles.alone]}>
      <DayStrip {...strip} onJump={(sec) => setTarget({ sec, share: 0.4, animated: true })} />
      {children}
    </Across>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingLeft: 18, paddingRight: 4, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  alone: { paddingRight: 18 },
}));
