import { ScrollView, View } from 'react-native';
import { Button } from '@/src/components/ui/button';
import { Modal, ModalTitle, type ModalProps } from '@/src/components/ui/modal';
import { Text } from '@/src/components/ui/text';

export function Dialog({ children, ...modal }: ModalProps) {
  return (
    <Modal {...modal} placement="center">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        className="rounded-3xl border border-line bg-surface"
        contentContainerClassName="gap-4 p-5"
      >
        <ModalTitle>{modal.title}</ModalTitle>
        {children}
      </ScrollView>
    </Modal>
  );
}

interface ActionsProps {
  confirmLabel: string;
  cancelLabel?: string;
  action?: 'primary' | 'danger';
  isPending?: boolean;
  isDisabled?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function DialogActions({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  ...confirm
}: ActionsProps) {
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        label={cancelLabel}
        variant="outline"
        onPress={onCancel}
        className="min-w-[40%] max-w-full grow"
      />
      <Button
        label={confirmLabel}
        onPress={onConfirm}
        {...confirm}
        className="min-w-[40%] max-w-full grow"
      />
    </View>
  );
}

interface ConfirmProps
  extends Omit<ModalProps, 'children'>, Omit<ActionsProps, 'onCancel'> {
  message: string;
}

export function ConfirmDialog({
  isOpen,
  onClose,
  title,
  message,
  ...actions
}: ConfirmProps) {
  return (
    <Dialog isOpen={isOpen} onClose={onClose} title={title}>
      <Text tone="muted">{message}</Text>
      <DialogActions {...actions} onCancel={onClose} />
    </Dialog>
  );
}
