import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { memo } from 'react';
import { View } from 'react-native';
import { ClipTitle } from '@/src/components/clips/clip-title.component';
import { Jpeg } from '@/src/components/clips/jpeg.component';
import { RowBody } from '@/src/components/clips/row-body.component';
import { Icon } from '@/src/components/ui/icon';
import { Pressable } from '@/src/components/ui/pressable';
import { Text } from '@/src/components/ui/text';
import { formatExactLength } from '@/src/libs/duration';
import { formatSize } from '@/src/libs/file-size';
import { formatMoment } from '@/src/libs/moment';
import { useClips } from '@/src/store/useClips';

const rowStyle = tva({
  base: 'flex-row items-center gap-1 pr-2',
  variants: { isOpen: { true: 'bg-accent-soft' } },
});

interface Props {
  id: string;
  /** Whether its detail stands beside the list. */
  isOpen: boolean;
  onOpen(id: string): void;
}

export const ClipRow = memo(({ id, isOpen, onOpen }: Props) => {
  const clip = useClips(state => state.byId.get(id));
  if (!clip) {
    return null;
  }
  return (
    <Pressable
      testID="clip-row"
      aria-current={isOpen}
      accessibilityState={{ selected: isOpen }}
      onPress={() => onOpen(id)}
      className={rowStyle({ isOpen })}
    >
      {isOpen && (
        <View className="absolute inset-y-3.5 left-0 w-1 rounded-r-full bg-accent-ink" />
      )}
      <RowBody
        tone="muted"
        picture={
          <>
            <Icon name="movie-open-outline" size={24} tone="muted" />
            <Jpeg base64={clip.thumbnailJpegBase64} />
          </>
        }
      >
        <ClipTitle variant="row" numberOfLines={2}>
          {clip.title}
        </ClipTitle>
        <View className="flex-row flex-wrap items-baseline gap-x-2.5">
          <Text variant="secondary" tone="ink">
            {formatExactLength(clip.durationMs)}
          </Text>
          <View className="max-w-full flex-row flex-wrap gap-x-2.5">
            <Text variant="meta">{formatSize(clip.sizeBytes)}</Text>
            <Text variant="meta">{formatMoment(clip.savedAt)}</Text>
          </View>
        </View>
      </RowBody>
      <Icon name="chevron-right" size={24} tone="muted" />
    </Pressable>
  );
});
