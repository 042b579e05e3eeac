import { GUTTER, SHADOW, TAB_BAR_HEIGHT, themedStyles } from '../../theme';
import { IconButton } from './IconButton';
import { useNoticeAbove } from './noticeClearance';

/** The bottom padding that lets a list's last entry scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = 96;

export function AddButton(props) {
  // Or a notice's Undo would lie on it.
  const onLayout = useNoticeAbove(TAB_BAR_HEIGHT + GUTTER);
  return <IconButton onLayout={onLayout} icon="add" size={30} color="onStrong" style={useStyles().button} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: 60,
    height: 60,
    borderRadius: 30,
    backgroundColor: colors.strong,
    // Keeps its shape over a slab of the same colour.
    borderWidth: 2,
    borderColor: colors.page,
    boxShadow: SHADOW.deep,
  },
}));
