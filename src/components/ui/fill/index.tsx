import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { CROSS_FADE_MS } from '@/src/libs/theme/tokens';
import { usePalette } from '@/src/providers/theme.provider';

interface Props extends Omit<ViewProps, 'className'> {
  color: 'accent' | 'surface';
}

/** A large area of one colour, which fades to the next theme's along with the atmosphere. */
export function Fill({ color, style, ...props }: Props) {
  const fading = {
    backgroundColor: usePalette()[color],
    transitionProperty: 'backgroundColor',
    transitionDuration: useReducedMotion() ? 0 : CROSS_FADE_MS,
  } as const;
  return <Animated.View {...props} style={[style, fading]} />;
}
