import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { TIMINGS } from '@/protocol/limits';
import { levelOf } from '@/src/libs/meters';
import { useMixer } from '@/src/store/useMixer';

const GLIDE = { duration: TIMINGS.levelsIntervalMs, easing: Easing.linear };

/**
 * A mixer's scale, turning at -18 dB and -6 dB, under a cover that the level slides away.
 * Levels go straight to Reanimated: React renders none of them.
 */
export const LevelMeter = memo(({ sourceId }: { sourceId: string }) => {
  const level = useSharedValue(0);

  useEffect(() => {
    let shown = 0;
    return useMixer.subscribe(({ peaks }) => {
      const next = levelOf(peaks[sourceId]);
      if (next !== shown) {
        shown = next;
        level.set(withTiming(next, GLIDE));
      }
    });
  }, [level, sourceId]);

  const uncover = useAnimatedStyle(() => ({
    transform: [{ translateX: `${level.get() * 100}%` }],
  }));

  return (
    <View
      aria-hidden
      testID="level-meter"
      className="h-1.5 flex-row overflow-hidden rounded-full"
    >
      <View className="w-[70%] bg-success" />
      <View className="w-[20%] bg-warning" />
      <View className="w-[10%] bg-danger" />
      <Animated.View
        testID="level-cover"
        style={[StyleSheet.absoluteFill, uncover]}
      >
        <View className="flex-1 bg-line" />
      </Animated.View>
    </View>
  );
});
