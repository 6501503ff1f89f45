import { useMemo } from 'react';
import {
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  moveEdge,
  snapToStep,
  type TrimEdge,
  type TrimRange,
} from '@/src/libs/trim-edges';

export interface HandleDrag {
  edge: TrimEdge;
  durationMs: number;
  drawn: SharedValue<TrimRange>;
  pointsPerMs: number;
  isDisabled: boolean;
  onMove(edge: TrimEdge, ms: number): void;
  onDragging(isDragging: boolean): void;
}

export function useHandleDrag({
  edge,
  durationMs,
  drawn,
  pointsPerMs,
  isDisabled,
  onMove,
  onDragging,
}: HandleDrag) {
  const grabbed = useSharedValue({ x: 0, ms: 0 });

  const config = useMemo<PanGestureConfig>(
    () => ({
      enabled: !isDisabled,
      // Sideways is a drag; up or down is left to the scroll view.
      activeOffsetX: [-6, 6],
      failOffsetY: [-10, 10],
      onBegin: ({ absoluteX }) => {
        'worklet';
        grabbed.set({ x: absoluteX, ms: drawn.get()[edge] });
        scheduleOnRN(onDragging, true);
        scheduleOnRN(onMove, edge, drawn.get()[edge]);
      },
      onUpdate: ({ absoluteX }) => {
        'worklet';
        const { x, ms } = grabbed.get();
        const wanted = snapToStep(
          ms + (absoluteX - x) / pointsPerMs,
          durationMs,
        );
        const next = moveEdge(drawn.get(), edge, wanted, durationMs);
        if (next[edge] !== drawn.get()[edge]) {
          drawn.set(next);
          scheduleOnRN(onMove, edge, next[edge]);
        }
      },
      onFinalize: () => {
        'worklet';
        scheduleOnRN(onDragging, false);
      },
    }),
    [
      edge,
      durationMs,
      drawn,
      grabbed,
      pointsPerMs,
      isDisabled,
      onMove,
      onDragging,
    ],
  );
  return usePanGesture(config);
}
