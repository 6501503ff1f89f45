import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import type { Clip } from '@/protocol/model.type';
import { Filmstrip } from '@/src/components/clips/filmstrip.component';
import { TrimHandle } from '@/src/components/clips/trim-handle.component';
import {
  TRIM_EDGES,
  type TrimEdge,
  type TrimRange,
} from '@/src/libs/trim-edges';

// The side margins hold the grips, and keep them clear of Android's back gesture.
const trackStyle = tva({
  base: 'mx-7 my-3 h-14 short:my-2 short:h-11',
  variants: { isDisabled: { true: 'opacity-40' } },
});

const styles = StyleSheet.create({
  span: { position: 'absolute', top: 0, bottom: 0 },
});

interface Props {
  clip: Clip;
  range: TrimRange;
  isDisabled: boolean;
  onMove(edge: TrimEdge, ms: number): void;
}

export function TrimTrack({ clip, range, isDisabled, onMove }: Props) {
  const [width, setWidth] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const pointsPerMs = width / Math.max(1, clip.durationMs);

  // What is drawn. It follows a finger on the UI thread, and `range` at all other times.
  const drawn = useSharedValue(range);
  useEffect(() => {
    if (!isDragging) {
      drawn.set(range);
    }
  }, [drawn, isDragging, range]);

  const before = useAnimatedStyle(() => ({
    left: 0,
    width: drawn.get().startMs * pointsPerMs,
  }));
  const kept = useAnimatedStyle(() => ({
    left: drawn.get().startMs * pointsPerMs,
    right: width - drawn.get().endMs * pointsPerMs,
  }));
  const after = useAnimatedStyle(() => ({
    left: drawn.get().endMs * pointsPerMs,
    right: 0,
  }));

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className={trackStyle({ isDisabled })}
    >
      <View className="absolute -inset-x-4 inset-y-0 rounded-xl bg-accent-soft" />
      {width > 0 && (
        <>
          <Filmstrip clip={clip} width={width} />
          <Animated.View style={[styles.span, before]}>
            <View className="-ml-4 flex-1 rounded-l-xl bg-line/70" />
          </Animated.View>
          <Animated.View style={[styles.span, after]}>
            <View className="-mr-4 flex-1 rounded-r-xl bg-line/70" />
          </Animated.View>
          <Animated.View style={[styles.span, kept]}>
            <View className="-mx-px flex-1 border-y-[3px] border-accent-ink" />
          </Animated.View>
          {TRIM_EDGES.map(edge => (
            <TrimHandle
              key={edge}
              edge={edge}
              ms={range[edge]}
              durationMs={clip.durationMs}
              drawn={drawn}
              pointsPerMs={pointsPerMs}
              isDisabled={isDisabled}
              onMove={onMove}
              onDragging={setIsDragging}
            />
          ))}
        </>
      )}
    </View>
  );
}
