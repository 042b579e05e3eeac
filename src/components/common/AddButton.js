import { GUTTER, SHADOW, themedStyles } from '../../theme';
import { IconButton } from './IconButton';

/** The bottom padding that lets a list's last entry scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = 96;

export function AddButton(props) {
  return <IconButton icon="add" size={30} color="onStrong" style={useStyles().button} {...props} />;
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
