import { View } from 'react-native';
import type { Clip } from '@/protocol/model.type';
import { Jpeg } from '@/src/components/clips/jpeg.component';
import { middleOf, useLargeFrames } from '@/src/components/clips/useFrames';
import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { formatTrimTime } from '@/src/libs/trim-edges';

interface Props {
  clip: Clip;
  /** Shows the frame at this time, and says which frame it has. */
  atMs?: number;
}

/** Each picture is laid over the last, so nothing flashes while it is decoded. */
export function ClipPicture({ clip, atMs }: Props) {
  const frames = useLargeFrames(clip.id, atMs ?? middleOf(clip));
  const shown = atMs === undefined ? undefined : frames.at(-1);
  const time = shown && formatTrimTime(shown.atMs);

  return (
    <View
      accessible
      role="img"
      testID="clip-picture"
      aria-label={time ? `Frame at ${time}` : 'Thumbnail'}
      className="aspect-video w-full items-center justify-center bg-well"
    >
      <Icon name="movie-open-outline" size={48} tone="muted" />
      <Jpeg base64={clip.thumbnailJpegBase64} fit="contain" />
      {frames.map(frame => (
        <Jpeg key={frame.atMs} base64={frame.jpegBase64} fit="contain" />
      ))}
      {!!time && (
        <View className="absolute bottom-2 rounded-full bg-scrim/80 px-2.5 py-1">
          <Text variant="meta" tone="onDark" className="font-semibold">
            {time}
          </Text>
        </View>
      )}
    </View>
  );
}
