import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '@/src/components/ui/button';
import { Fill } from '@/src/components/ui/fill';
import { Modal, ModalTitle, type ModalProps } from '@/src/components/ui/modal';

const CLOSING_PULL = 80;

const styles = StyleSheet.create({
  fitted: { flexShrink: 1 },
  rounded: { borderTopLeftRadius: 20, borderTopRightRadius: 20 },
});

function Panel({ title, onClose, children }: Omit<ModalProps, 'isOpen'>) {
  const { bottom } = useSafeAreaInsets();
  const pulled = useSharedValue(0);
  const pull = usePanGesture({
    onUpdate(event) {
      'worklet';
      pulled.set(Math.max(0, event.translationY));
    },
    onDeactivate() {
      'worklet';
      if (pulled.get() > CLOSING_PULL) {
        scheduleOnRN(onClose);
      }
      pulled.set(withTiming(0));
    },
  });
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateY: pulled.get() }],
  }));

  return (
    <Animated.View style={[styles.fitted, follow]}>
      <Fill
        color="surface"
        style={[styles.fitted, styles.rounded, { paddingBottom: bottom }]}
      >
        <GestureDetector gesture={pull}>
          <View collapsable={false} className="gap-2 px-5 py-2">
            <View className="h-1 w-14 self-center rounded-full bg-track" />
            <ModalTitle className="mr-9">{title}</ModalTitle>
          </View>
        </GestureDetector>
        <IconButton
          label="Close"
          icon="close"
          tone="muted"
          onPress={onClose}
          className="absolute right-2 top-3"
        />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-4 px-5 pb-5 pt-2"
        >
          {children}
        </ScrollView>
      </Fill>
    </Animated.View>
  );
}

export function Sheet({ isOpen, children, ...named }: ModalProps) {
  return (
    <Modal isOpen={isOpen} {...named} placement="bottom">
      <Panel {...named}>{children}</Panel>
    </Modal>
  );
}
