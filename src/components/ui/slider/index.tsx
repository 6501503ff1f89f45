import { tva } from '@gluestack-ui/utils/nativewind-utils';
import NativeSlider from '@react-native-community/slider';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/src/providers/theme.provider';

const MAXIMUM = 100;

/** By screen-reader action or key. */
const NUDGES: Partial<Record<string, number>> = {
  increment: 5,
  decrement: -5,
  ArrowRight: 5,
  ArrowUp: 5,
  ArrowLeft: -5,
  ArrowDown: -5,
  Home: -MAXIMUM,
  End: MAXIMUM,
};

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const sliderStyle = tva({
  base: 'h-11 web:touch-none',
  variants: { isDisabled: { true: 'opacity-40' } },
});

const styles = StyleSheet.create({ track: { height: 44 } });

interface Props {
  label: string;
  /** From 0 to 100. */
  value: number;
  isDisabled?: boolean;
  /** Each step of a drag. */
  onChange?(value: number): void;
  /** The end of a drag, or a nudge. The thumb stays until this settles, then shows `value`. */
  onCommit(value: number): Promise<unknown> | void;
  className?: string;
}

export function Slider({
  label,
  value,
  isDisabled = false,
  onChange,
  onCommit,
  className,
}: Props) {
  const palette = usePalette();
  // The native slider moves only when its prop changes, so the prop follows the finger.
  const [held, setHeld] = useState<{ at: number }>();
  const shown = held?.at ?? value;
  if (isDisabled && held) {
    // A drag that is cut off may never report its end.
    setHeld(undefined);
  }

  async function commit(at: number) {
    const hold = { at };
    setHeld(hold);
    await onCommit(at);
    setHeld(latest => (latest === hold ? undefined : latest));
  }

  function nudge(name: string) {
    const step = NUDGES[name];
    if (step && !isDisabled) {
      void commit(clamp(shown + step, 0, MAXIMUM));
    }
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={isDisabled ? -1 : 0}
      aria-label={label}
      aria-disabled={isDisabled}
      aria-valuemin={0}
      aria-valuemax={MAXIMUM}
      aria-valuenow={shown}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={event => nudge(event.nativeEvent.actionName)}
      onKeyDown={event => {
        if (event.nativeEvent.key in NUDGES) {
          event.preventDefault();
          nudge(event.nativeEvent.key);
        }
      }}
      className={sliderStyle({ isDisabled, class: className })}
    >
      <View aria-hidden>
        <NativeSlider
          tapToSeek
          step={1}
          maximumValue={MAXIMUM}
          value={shown}
          disabled={isDisabled}
          onSlidingStart={() => setHeld({ at: shown })}
          onValueChange={at => {
            setHeld({ at });
            onChange?.(at);
          }}
          onSlidingComplete={commit}
          minimumTrackTintColor={palette.accentInk}
          maximumTrackTintColor={palette.track}
          thumbTintColor={palette.accentInk}
          style={styles.track}
        />
      </View>
    </View>
  );
}
