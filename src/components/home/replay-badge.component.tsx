import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useDeckSizes } from '@/src/components/home/useDeckSizes';
import { Icon } from '@/src/components/ui/icon';
import { Spinner } from '@/src/components/ui/spinner';
import { onCelebration } from '@/src/service/cue.service';

const SPINNER_SIZE = 36;
const BURST = { duration: 900, easing: Easing.out(Easing.quad) };

type ReplayPhase = 'ready' | 'saving' | 'saved';

/** The disc on Quick Replay. For each saved clip it pops and sends a wave across the button. */
export function ReplayBadge({ phase }: { phase: ReplayPhase }) {
  const { badge } = useDeckSizes();
  const burst = useSharedValue(1);

  useEffect(
    () =>
      onCelebration(() => {
        burst.set(0);
        burst.set(withTiming(1, BURST));
      }),
    [burst],
  );

  const wave = useAnimatedStyle(() => ({
    opacity: 0.4 * (1 - burst.get()),
    // Spent, it shrinks back, so that nothing reaches outside the button.
    transform: [{ scale: 1 + 6 * (burst.get() % 1) }],
  }));
  const pop = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(burst.get(), [0, 0.35, 0.7, 1], [0.5, 1.25, 1, 1]) },
    ],
  }));

  return (
    <View
      className="items-center justify-center rounded-full bg-on-accent/15"
      style={{ width: badge, height: badge }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, wave]}>
        <View className="flex-1 rounded-full bg-on-accent" />
      </Animated.View>
      <Animated.View style={pop}>
        {phase === 'saving' ? (
          <View style={{ transform: [{ scale: badge / 2 / SPINNER_SIZE }] }}>
            <Spinner size="large" tone="onAccent" />
          </View>
        ) : (
          <Icon
            name={phase === 'saved' ? 'check-bold' : 'replay'}
            size={badge * 0.6}
            tone="onAccent"
          />
        )}
      </Animated.View>
    </View>
  );
}
