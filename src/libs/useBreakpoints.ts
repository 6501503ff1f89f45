import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '@/src/libs/theme/tokens';

/** The `deck:`, `tablet:` and `short:` class prefixes, for what a class cannot say. */
export function useBreakpoints() {
  const { width, height } = useWindowDimensions();
  return {
    deck: width >= BREAKPOINTS.deckWidth,
    tablet:
      width >= BREAKPOINTS.tabletWidth && height >= BREAKPOINTS.tabletHeight,
    short: height <= BREAKPOINTS.shortHeight,
  };
}
