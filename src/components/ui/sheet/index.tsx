import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/src/components/ui/button';
import { Modal, type ModalProps } from '@/src/components/ui/modal';
import { Text } from '@/src/components/ui/text';

export function Sheet({ children, ...modal }: ModalProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal {...modal} placement="bottom">
      <View
        className="shrink rounded-t-3xl bg-surface"
        style={{ paddingBottom: bottom }}
      >
        <View className="mt-2 h-1 w-14 self-center rounded-full bg-track" />
        <View className="flex-row items-center gap-2 pl-5 pr-2">
          <Text
            role="heading"
            aria-level={2}
            variant="section"
            className="flex-1"
          >
            {modal.title}
          </Text>
          <IconButton
            label="Close"
            icon="close"
            tone="muted"
            onPress={modal.onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-4 px-5 pb-5 pt-2"
        >
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}
