import { useState } from 'react';
import { View } from 'react-native';
import type { Clip } from '@/protocol/model.type';
import { RenameDialog } from '@/src/components/clips/rename-dialog.component';
import { Button } from '@/src/components/ui/button';
import { ConfirmDialog } from '@/src/components/ui/dialog';
import { Glass } from '@/src/components/ui/glass';
import { Icon, type IconName } from '@/src/components/ui/icon';
import { Divider } from '@/src/components/ui/list-row';
import { Pressable } from '@/src/components/ui/pressable';
import { Spinner } from '@/src/components/ui/spinner';
import { Text } from '@/src/components/ui/text';
import { notify } from '@/src/service/notice.service';
import { useClips } from '@/src/store/useClips';
import { useConnection, useIsLive } from '@/src/store/useConnection';
import { useIsPending, type ControlKey } from '@/src/store/usePending';
import { useFeature } from '@/src/store/useStatus';

interface ActionRowProps {
  label: string;
  icon: IconName;
  control: ControlKey;
  tone?: 'danger';
  onPress(): void;
}

/** Two stand abreast where there is room. The card's edge hides the top dividers. */
function ActionRow({ label, icon, control, tone, onPress }: ActionRowProps) {
  const isPending = useIsPending(control);
  return (
    <View className="-mt-px shrink grow basis-[260px]">
      <Divider />
      <Pressable
        isDisabled={!useIsLive()}
        isPending={isPending}
        onPress={onPress}
        className="min-h-[50px] grow flex-row items-center gap-3.5 px-[18px] py-2"
      >
        <Icon name={icon} size={22} tone={tone ?? 'accentInk'} />
        <Text variant="row" tone={tone} className="flex-1">
          {label}
        </Text>
        {isPending && <Spinner />}
      </Pressable>
    </View>
  );
}

interface Props {
  clip: Clip;
  onTrim(): void;
  onDelete(): void;
}

export function ClipActions({ clip, onTrim, onDelete }: Props) {
  const { id } = clip;
  const isLive = useIsLive();
  const canRename = useFeature('clip.rename');
  const isDeleting = useIsPending(`delete:${id}`);
  const computerName = useConnection(state => state.computerName);
  const [dialog, setDialog] = useState<'rename' | 'delete'>();
  const closeDialog = () => setDialog(undefined);

  // These change nothing on the phone, so a toast says that they happened.
  async function ask(command: 'reveal' | 'copy', done: string) {
    if (await useClips.getState()[command](id)) {
      notify('success', `${done} on ${computerName}`);
    }
  }

  return (
    <>
      <Button
        label="Trim"
        icon="content-cut"
        isDisabled={!isLive}
        onPress={onTrim}
      />
      <Glass className="flex-row flex-wrap">
        <ActionRow
          label="Reveal on computer"
          icon="folder-open-outline"
          control={`reveal:${id}`}
          onPress={() => ask('reveal', 'Revealed')}
        />
        <ActionRow
          label="Copy on computer"
          icon="content-copy"
          control={`copy:${id}`}
          onPress={() => ask('copy', 'Copied')}
        />
        {canRename && (
          <ActionRow
            label="Rename"
            icon="pencil-outline"
            control={`rename:${id}`}
            onPress={() => setDialog('rename')}
          />
        )}
        <ActionRow
          label="Delete"
          icon="trash-can-outline"
          tone="danger"
          control={`delete:${id}`}
          onPress={() => setDialog('delete')}
        />
      </Glass>
      <RenameDialog
        clip={clip}
        isOpen={canRename && dialog === 'rename'}
        onClose={closeDialog}
      />
      <ConfirmDialog
        title="Delete this clip?"
        message={`“${clip.title}” will be deleted from ${computerName}.`}
        confirmLabel="Delete"
        action="danger"
        isOpen={dialog === 'delete'}
        isDisabled={!isLive}
        isPending={isDeleting}
        onConfirm={onDelete}
        onClose={closeDialog}
      />
    </>
  );
}
