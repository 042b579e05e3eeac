import { useWindowDimensions } from 'react-native';

const TIGHT_WIDTH = 300;

/** Whether text is so large, for this screen, that what usually stands side by side does not fit. */
export function useIsTight() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < TIGHT_WIDTH;
}
