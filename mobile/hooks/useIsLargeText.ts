import { useWindowDimensions } from 'react-native';

/** In points at a `fontScale` of 1. */
const MIN_ROW_WIDTH = 280;

/** Whether `fontScale` leaves too little of the window's width for texts side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
