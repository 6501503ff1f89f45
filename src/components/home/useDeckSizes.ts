import { useWindowDimensions } from 'react-native';
import { useBreakpoints } from '@/src/libs/useBreakpoints';
import { useTextRoom } from '@/src/libs/useTextRoom';

const NARROW_COLUMN_WIDTH = 375;
const LARGE_TABLET_HEIGHT = 760;
const TABLET_TEXT_SCALE = 1.5;

const SIZES = {
  cramped: { ring: 56, keyIcon: 22, badge: 64 },
  phone: { ring: 64, keyIcon: 26, badge: 96 },
  lowTablet: { ring: 84, keyIcon: 32, badge: 120 },
  uprightTablet: { ring: 116, keyIcon: 36, badge: 132 },
  wideTablet: { ring: 132, keyIcon: 36, badge: 190 },
};

/** The sizes that Home's drawings take as numbers, where a class cannot reach. */
export function useDeckSizes() {
  const { width, height } = useWindowDimensions();
  const textRoom = useTextRoom();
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
    textRoom: (dp: number) => textRoom(tablet ? dp * TABLET_TEXT_SCALE : dp),
  };
}
