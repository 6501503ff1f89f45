import { useWindowDimensions } from 'react-native';

const MOST_OF_SCREEN = 0.45;

/** Gives styles that widen a cell with the phone's text size, so that its row wraps before its words break. */
export function useTextRoom() {
  const { fontScale, width } = useWindowDimensions();
  return (dp: number) =>
    fontScale > 1 && {
      minWidth: Math.min(dp * fontScale, width * MOST_OF_SCREEN),
    };
}
