import { useWindowDimensions } from 'react-native';
import { useBreakpoints } from '@/src/libs/useBreakpoints';

const NARROW_COLUMN_WIDTH = 375;
const LARGE_TABLET_HEIGHT = 760;

const SIZES = {
  cramped: { ring: 56, keyIcon: 22, badge: 64 },
  phone: { ring: 68, keyIcon: 26, badge: 96 },
  lowTablet: { ring: 84, keyIcon: 32, badge: 120 },
  uprightTablet: { ring: 116, keyIcon: 36, badge: 132 },
  wideTablet: { ring: 132, keyIcon: 36, badge: 190 },
};

/** The sizes that Home's drawings take as numbers, where a class cannot reach. */
export function useDeckSizes() {
  const { width, height, fontScale } = useWindowDimensions();
  const { deck, tablet, short } = useBreakpoints();
  const wide = deck && width > height;
  const narrow = (wide ? width / 2 : width) < NARROW_COLUMN_WIDTH;

  function pickRoom(): keyof typeof SIZES {
    if (!tablet) {
      return short || narrow ? 'cramped' : 'phone';
    }
    if (!wide) {
      return 'uprightTablet';
    }
    return height < LARGE_TABLET_HEIGHT ? 'lowTablet' : 'wideTablet';
  }
  const room = pickRoom();

  return {
    ...SIZES[room],
    room,
    short,
    narrow,
    /** Widens a cell with the phone's text size, so that its row wraps before its words break. */
    textRoom: (dp: number) => fontScale > 1 && { minWidth: dp * fontScale },
  };
}
