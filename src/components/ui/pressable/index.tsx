import { createPressable } from '@gluestack-ui/core/pressable/creator';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { createContext, useContext, type ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
} from 'react-native';

const Root = createPressable<NativePressableProps>({ Root: NativePressable });

/** Asked before each press. A dimmed deck uses it to drop the touch that wakes it. */
export const PressGuard = createContext((): boolean => true);

const pressableStyle = tva({
  base: 'min-h-11 min-w-11 web:select-none web:-outline-offset-2',
  variants: {
    isDisabled: { true: 'opacity-40', false: 'active:opacity-70' },
  },
});

export interface PressableProps extends Omit<
  NativePressableProps,
  'children' | 'disabled' | 'onPress'
> {
  children?: ReactNode;
  isDisabled?: boolean;
  /** Ignores presses but, unlike a disabled control, keeps its look and the focus. */
  isPending?: boolean;
  onPress?(): void;
}

/** What every control is made of: a 44 target that shows a press. */
export function Pressable({
  role = 'button',
  isDisabled = false,
  isPending = false,
  onPress,
  className,
  ...props
}: PressableProps) {
  const mayPress = useContext(PressGuard);

  function press() {
    if (!isPending && !isDisabled && mayPress()) {
      onPress?.();
    }
  }

  return (
    <Root
      role={role}
      disabled={isDisabled}
      aria-busy={isPending}
      onPress={press}
      onKeyDown={event => {
        // A browser presses only buttons with the space bar.
        if (event.nativeEvent.key === ' ' && role !== 'button') {
          event.preventDefault();
          press();
        }
      }}
      {...props}
      className={pressableStyle({ isDisabled, class: className })}
    />
  );
}
