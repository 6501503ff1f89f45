import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { PressGuard } from '@/src/components/ui/pressable';
import { useDimming } from '@/src/store/useDimming';
import { useSettings } from '@/src/store/useSettings';

const SHADE_OPACITY = 0.4;

const styles = StyleSheet.create({
  solid: { pointerEvents: 'auto' },
  permeable: { pointerEvents: 'none' },
});

function noteTouch({ nativeEvent }: GestureResponderEvent) {
  useDimming.getState().noteTouch(nativeEvent.touches.length);
  return false;
}

/**
 * Takes the waking touch itself, which keeps it from sliders and fields. Over the replay
 * buttons' screen it lets the touch through, and the press guard stops the other controls.
 */
function Shade() {
  const dimmed = useDimming(state => state.dimmed);
  const isSolid = useDimming(state => state.dimmed && !state.replayInReach);
  const fade = useAnimatedStyle(() => ({
    opacity: dimmed
      ? withTiming(SHADE_OPACITY, { duration: 900 })
      : withTiming(0, { duration: 120 }),
  }));

  return (
    <Animated.View
      aria-hidden
      testID="deck-shade"
      // A browser would follow the touch with a click on whatever lies beneath.
      onTouchEnd={event => event.preventDefault()}
      style={[
        StyleSheet.absoluteFill,
        isSolid ? styles.solid : styles.permeable,
        fade,
      ]}
    >
      <View className="flex-1 bg-scrim" />
    </Animated.View>
  );
}

/** In Deck mode, dims everything inside it after a minute untouched. */
export function DeckDimmer({ children }: PropsWithChildren) {
  const deckMode = useSettings(state => state.deckMode);
  const dimWhenIdle = useDimming(state => state.dimWhenIdle);
  const admitPress = useDimming(state => state.admitPress);

  useEffect(
    () => (deckMode ? dimWhenIdle() : undefined),
    [deckMode, dimWhenIdle],
  );

  return (
    <View className="flex-1" onStartShouldSetResponderCapture={noteTouch}>
      <View collapsable={false} className="z-0 flex-1">
        <PressGuard value={admitPress}>{children}</PressGuard>
      </View>
      {deckMode && <Shade />}
    </View>
  );
}
