import { useEffect, useState } from 'react';
import { CircularProgress } from 'react-native-circular-progress';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Tone } from '@/src/components/ui/text';
import { usePalette } from '@/src/providers/theme.provider';

// A buffer gains a second every second, so one glide runs into the next.
const GLIDE = { duration: 1000, easing: Easing.linear };
const STEPS_PER_PERCENT = 4;

export interface RingProps {
  percent: number;
  /** Degrees. Under 360, the gap is at the bottom. */
  sweep: number;
  tone: Tone;
}

/** The library draws through React, so Reanimated hands it only the steps that show. */
export function Ring({
  percent,
  sweep,
  tone,
  size,
}: RingProps & { size: number }) {
  const palette = usePalette();
  const [fill, setFill] = useState(percent);
  const glide = useSharedValue(percent);

  useEffect(() => glide.set(withTiming(percent, GLIDE)), [glide, percent]);

  useAnimatedReaction(
    () => Math.round(glide.get() * STEPS_PER_PERCENT) / STEPS_PER_PERCENT,
    (step, before) => {
      if (step !== before) {
        scheduleOnRN(setFill, step);
      }
    },
  );

  return (
    <CircularProgress
      size={size}
      width={Math.round(size / 11)}
      fill={fill}
      arcSweepAngle={sweep}
      rotation={sweep < 360 ? -sweep / 2 : 0}
      lineCap="round"
      tintColor={palette[tone]}
      backgroundColor={palette.track}
    />
  );
}
