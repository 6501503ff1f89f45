import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Line, Svg } from 'react-native-svg';
import { TIMINGS } from '@/protocol/limits';
import { useSourcesInView } from '@/src/components/audio/useSourcesInView';
import { levelOf } from '@/src/libs/meters';
import { usePalette } from '@/src/providers/theme.provider';
import { useMixer } from '@/src/store/useMixer';

const HEIGHT = 8;
const GLIDE = { duration: TIMINGS.levelsIntervalMs, easing: Easing.linear };
const LAMPS = {
  x2: '100%',
  y1: HEIGHT / 2,
  y2: HEIGHT / 2,
  strokeWidth: HEIGHT,
  strokeDasharray: '3 2',
};

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });

/** A row of lamps. Levels go straight to Reanimated: React renders none of them. */
export const LevelMeter = memo(({ sourceId }: { sourceId: string }) => {
  const palette = usePalette();
  const unlitPercent = useSharedValue(100);

  useEffect(() => {
    let shown = 0;
    return useMixer.subscribe(({ peaks }) => {
      const isInView = useSourcesInView.getState().ids.includes(sourceId);
      const level = isInView ? levelOf(peaks[sourceId]) : 0;
      if (level !== shown) {
        shown = level;
        unlitPercent.set(withTiming(100 - level * 100, GLIDE));
      }
    });
  }, [unlitPercent, sourceId]);

  // A window slides left and the lit lamps slide back, so they stand still and need no layout.
  const slideWindow = useAnimatedStyle(() => ({
    transform: [{ translateX: `${-unlitPercent.get()}%` }],
  }));
  const holdLamps = useAnimatedStyle(() => ({
    transform: [{ translateX: `${unlitPercent.get()}%` }],
  }));

  return (
    <View aria-hidden testID="level-meter" className="overflow-hidden">
      <Svg width="100%" height={HEIGHT}>
        <Line {...LAMPS} stroke={palette.track} />
      </Svg>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.window, slideWindow]}
      >
        <Animated.View style={holdLamps}>
          <Svg width="100%" height={HEIGHT}>
            <Line {...LAMPS} stroke={palette.success} />
          </Svg>
        </Animated.View>
      </Animated.View>
    </View>
  );
});
