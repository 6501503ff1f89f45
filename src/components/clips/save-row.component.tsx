import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { RowBody } from '@/src/components/clips/row-body.component';
import { IconButton } from '@/src/components/ui/button';
import { Icon } from '@/src/components/ui/icon';
import { Spinner } from '@/src/components/ui/spinner';
import { Text } from '@/src/components/ui/text';
import { CLIP_KIND_NAMES } from '@/src/libs/clip-kinds';
import { formatMoment } from '@/src/libs/moment';
import { useSaves } from '@/src/store/useSaves';
import type { Save } from '@/src/types/save.type';

const LOOKS = {
  saving: { title: 'Saving…', tone: 'accentInk', icon: undefined },
  failed: { title: 'Not saved', tone: 'danger', icon: 'alert-circle-outline' },
  unconfirmed: {
    title: 'Unconfirmed',
    tone: 'warning',
    icon: 'help-circle-outline',
  },
} as const;

const UNCONFIRMED =
  "The computer hasn't said whether this was saved. If it was, it will appear in Clips.";

type ShownSave = Save & { state: keyof typeof LOOKS };

const isShown = (save: Save): save is ShownSave => save.state !== 'sent';

/** The saves that have a row, newest first. */
export const useShownSaves = () =>
  useSaves(useShallow(state => state.saves.filter(isShown).reverse()));

export function SaveRow({ save }: { save: ShownSave }) {
  const dismiss = useSaves(state => state.dismiss);
  const { title, tone, icon } = LOOKS[save.state];
  const name = save.kind ? CLIP_KIND_NAMES[save.kind] : 'Clip';
  const note = save.state === 'unconfirmed' ? UNCONFIRMED : save.reason;

  return (
    <View testID="save-row" aria-live="polite">
      <View className="flex-row items-center">
        <RowBody
          tone={tone}
          picture={
            icon ? <Icon name={icon} size={24} tone={tone} /> : <Spinner />
          }
        >
          <Text variant="row">{title}</Text>
          <View className="flex-row flex-wrap items-baseline gap-x-2.5">
            <Text variant="secondary">{name}</Text>
            <Text variant="meta">{formatMoment(save.startedAt)}</Text>
          </View>
        </RowBody>
        {save.state !== 'saving' && (
          <IconButton
            label="Dismiss"
            icon="close"
            tone="muted"
            onPress={() => dismiss(save.id)}
          />
        )}
      </View>
      {!!note && (
        <Text variant="secondary" tone="ink" className="-mt-1 px-[18px] pb-3.5">
          {note}
        </Text>
      )}
    </View>
  );
}
