import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Theme } from '@/protocol/model.type';
import { Atmosphere } from '@/src/components/theme/atmosphere.component';
import { StillCanvas } from '@/src/components/theme/still-canvas.component';
import { CROSS_FADE_MS } from '@/src/libs/theme/tokens';

const Layer = memo(({ theme }: { theme: Theme }) => {
  const { width, height } = useSafeAreaFrame();
  return (
    <StillCanvas width={width} height={height}>
      <Atmosphere theme={theme} width={width} height={height} />
    </StillCanvas>
  );
});

/**
 * The atmosphere behind all screens. A new theme is drawn once, on whichever of two layers
 * is out of sight, and then only the front layer's opacity moves.
 */
export function Backdrop({ theme }: { theme: Theme }) {
  const [{ back, front, showsFront }, setLayers] = useState({
    back: theme,
    front: theme,
    showsFront: false,
  });
  if (theme !== (showsFront ? front : back)) {
    setLayers(
      showsFront
        ? { back: theme, front, showsFront: false }
        : { back, front: theme, showsFront: true },
    );
  }

  const fade = useAnimatedStyle(() => ({
    opacity: withTiming(showsFront ? 1 : 0, { duration: CROSS_FADE_MS }),
  }));

  return (
    <View
      aria-hidden
      testID="backdrop"
      className="absolute inset-0 overflow-hidden bg-page"
    >
      <Layer theme={back} />
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <Layer theme={front} />
      </Animated.View>
    </View>
  );
}
