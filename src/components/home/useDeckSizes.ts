import { useWindowDimensions } from 'react-native';
import { useBreakpoints } from '@/src/libs/useBreakpoints';

const SMALL_PHONE_WIDTH = 375;
const LARGE_TABLET_HEIGHT = 740;

const SIZES = {
  cramped: { ring: 56, keyIcon: 22, badge: 64 },
  phone: { ring: 68, keyIcon: 26, badge: 104 },
  smallTablet: { ring: 84, keyIcon: 32, badge: 140 },
  tablet: { ring: 148, keyIcon: 36, badge: 190 },
};

/** The sizes that Home's drawings take as numbers, where a class cannot reach. */
export function useDeckSizes() {
  const { width, height, fontScale } = useWindowDimensions();
  const { tablet, short } = useBreakpoints();
  const roomy = tablet && height >= LARGE_TABLET_HEIGHT;
  const onTablet = roomy ? SIZES.tablet : SIZES.smallTablet;
  const onPhone =
    short || width < SMALL_PHONE_WIDTH ? SIZES.cramped : SIZES.phone;

  return {
    ...(tablet ? onTablet : onPhone),
    roomy,
    short,
    /** Widens a cell with the phone's text size, so that its row wraps before its words break. */
    textRoom: (dp: number) => fontScale > 1 && { minWidth: dp * fontScale },
  };
}
