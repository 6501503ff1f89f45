import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {
  useHandleDrag,
  type HandleDrag,
} from '@/src/components/clips/useHandleDrag';
import {
  EDGE_NAMES,
  formatTrimTime,
  TRIM_STEP_MS,
} from '@/src/libs/trim-edges';

const TARGET = 44;
const MOST_REACH = 16;

/** Milliseconds, by screen-reader action or key. */
const STEPS: Partial<Record<string, number>> = {
  increment: 1000,
  decrement: -1000,
  ArrowRight: TRIM_STEP_MS,
  ArrowUp: TRIM_STEP_MS,
  ArrowLeft: -TRIM_STEP_MS,
  ArrowDown: -TRIM_STEP_MS,
  PageUp: 1000,
  PageDown: -1000,
  Home: -Infinity,
  End: Infinity,
};

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const gripStyle = tva({
  base: 'w-4 flex-1 items-center justify-center bg-accent-ink',
  variants: {
    edge: { startMs: 'self-end rounded-l-xl', endMs: 'rounded-r-xl' },
  },
});

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, bottom: 0, width: TARGET },
  untouchable: { pointerEvents: 'none' },
});

/**
 * A grip stands outside the kept part. Its target reaches into that part only
 * as far as the middle, so both handles can be grabbed however close they are.
 */
export const TrimHandle = memo(
  ({ ms, ...drag }: HandleDrag & { ms: number }) => {
    const { edge, durationMs, drawn, pointsPerMs, isDisabled, onMove } = drag;
    const gesture = useHandleDrag(drag);
    const isStart = edge === 'startMs';

    // The button that opened the editor is gone, so the keyboard's focus comes here.
    const slider = useRef<View>(null);
    useEffect(() => {
      if (isStart) {
        slider.current?.focus();
      }
    }, [isStart]);

    const reach = useDerivedValue(() => {
      const { startMs, endMs } = drawn.get();
      const half = ((endMs - startMs) * pointsPerMs) / 2;
      return Math.min(MOST_REACH, half) * (isStart ? 1 : -1);
    });
    const target = useAnimatedStyle(() => ({
      left:
        drawn.get()[edge] * pointsPerMs + reach.get() - (isStart ? TARGET : 0),
    }));
    const grip = useAnimatedStyle(() => ({ left: -reach.get() }));

    function adjust(name: string) {
      const step = STEPS[name];
      if (step && !isDisabled) {
        onMove(edge, ms + step);
      }
    }

    return (
      <Animated.View style={[styles.target, target]}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            ref={slider}
            accessible
            role="slider"
            tabIndex={isDisabled ? -1 : 0}
            aria-label={`Trim ${EDGE_NAMES[edge].toLowerCase()}`}
            aria-disabled={isDisabled}
            aria-valuemin={0}
            aria-valuemax={durationMs}
            aria-valuenow={ms}
            aria-valuetext={formatTrimTime(ms)}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={event =>
              adjust(event.nativeEvent.actionName)
            }
            onKeyDown={event => {
              if (event.nativeEvent.key in STEPS) {
                event.preventDefault();
                adjust(event.nativeEvent.key);
              }
            }}
            className="flex-1 rounded-xl web:cursor-ew-resize"
          >
            <Animated.View style={[styles.target, styles.untouchable, grip]}>
              <View className={gripStyle({ edge })}>
                <View className="h-5 w-[3px] rounded-full bg-surface" />
              </View>
            </Animated.View>
          </View>
        </GestureDetector>
      </Animated.View>
    );
  },
);
