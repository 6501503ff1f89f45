import { ModalContext, createModal } from '@gluestack-ui/core/modal/creator';
import { FocusScope } from '@gluestack-ui/utils/aria';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { useContext, type PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type TextProps,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/src/components/ui/text';
import {
  AnimatePresence,
  Motion,
  createMotionAnimatedComponent,
} from '@/src/libs/motion';
import { useCoverScreens } from '@/src/providers/overlay.provider';
import { usePalette } from '@/src/providers/theme.provider';

const Parts = createModal({
  Root: KeyboardAvoidingView,
  Backdrop: createMotionAnimatedComponent(Pressable),
  Content: Motion.View,
  CloseButton: Pressable,
  Header: View,
  Body: ScrollView,
  Footer: View,
  AnimatePresence,
});

const rootStyle = tva({
  base: 'flex-1 items-center overflow-hidden',
  variants: { placement: { bottom: 'justify-end', center: 'justify-center' } },
});

const styles = StyleSheet.create({
  // A browser focuses the panel as it opens, which needs no ring.
  panel: { flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
  bottom: { width: '100%', maxWidth: 560 },
  center: { width: '90%', maxWidth: 420, marginBottom: 12 },
  // While it fades out, a second tap reaches the screen and not a stale button.
  leaving: { pointerEvents: 'none' },
});

const SHOWN = { opacity: 1, y: 0, scale: 1 };
const FADED = { ...SHOWN, opacity: 0 };
const AWAY = { bottom: { ...FADED, y: 120 }, center: { ...FADED, scale: 0.9 } };
const FADE = { type: 'timing', duration: 140 } as const;
const SPRING = {
  type: 'spring',
  stiffness: 420,
  damping: 34,
  overshootClamping: true,
} as const;

/** gluestack's own scope gives the focus back too early, while the panel is still fading. */
function Focus({ children }: PropsWithChildren) {
  return (
    <FocusScope
      autoFocus
      restoreFocus
      contain={useContext(ModalContext).visible}
    >
      {children}
    </FocusScope>
  );
}

export function ModalTitle(props: TextProps) {
  return <Text role="heading" aria-level={2} variant="section" {...props} />;
}

export interface ModalProps extends PropsWithChildren {
  isOpen: boolean;
  onClose(): void;
  title: string;
}

/**
 * What sheets and dialogs share. The backdrop, Escape and Android's back close it.
 * Children render in a portal, one render late: keep a field's state inside them.
 */
export function Modal({
  isOpen,
  onClose,
  title,
  placement,
  children,
}: ModalProps & { placement: keyof typeof AWAY }) {
  const { scrim } = usePalette();
  const { top } = useSafeAreaInsets();
  const away = useReducedMotion() ? FADED : AWAY[placement];
  useCoverScreens(isOpen);

  return (
    <Parts
      isOpen={isOpen}
      onClose={isOpen ? onClose : undefined}
      behavior="padding"
      aria-hidden={!isOpen}
      className={rootStyle({ placement })}
      style={!isOpen && styles.leaving}
    >
      <Parts.Backdrop
        aria-hidden
        tabIndex={-1}
        initial={{ opacity: 0 }}
        animate={{ opacity: 0.5 }}
        exit={{ opacity: 0 }}
        transition={FADE}
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
      />
      <Parts.Content
        aria-label={title}
        focusScope={false}
        initial={away}
        animate={SHOWN}
        exit={away}
        transition={{ default: SPRING, opacity: FADE }}
        style={[styles.panel, styles[placement], { marginTop: top + 12 }]}
      >
        <Focus>{children}</Focus>
      </Parts.Content>
    </Parts>
  );
}
