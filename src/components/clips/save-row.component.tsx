import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { IconButton } from '@/src/components/ui/button';
import { Icon } from '@/src/components/ui/icon';
import { ListRow } from '@/src/components/ui/list-row';
import { Spinner } from '@/src/components/ui/spinner';
import { Text } from '@/src/components/ui/text';
import { TINTS } from '@/src/components/ui/tint';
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
  "The computer hasn't said whether this was saved. If it was, it will appear here.";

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
    <View testID="save-row">
      <ListRow
        title={title}
        subtitle={`${name} · ${formatMoment(save.startedAt)}`}
        className="gap-3 pr-1"
        picture={
          <View
            className={`h-12 w-20 items-center justify-center rounded-xl ${TINTS[tone]}`}
          >
            {icon ? <Icon name={icon} size={24} tone={tone} /> : <Spinner />}
          </View>
        }
        trailing={
          save.state !== 'saving' && (
            <IconButton
              label="Dismiss"
              icon="close"
              tone="muted"
              onPress={() => dismiss(save.id)}
              className="-ml-3"
            />
          )
        }
      />
      {!!note && (
        <Text variant="secondary" tone="ink" className="-mt-1 px-[18px] pb-3.5">
          {note}
        </Text>
      )}
    </View>
  );
}
