import { View } from 'react-native';
import type { Clip } from '@/protocol/model.type';
import { ClipTitle } from '@/src/components/clips/clip-title.component';
import { Text } from '@/src/components/ui/text';
import { CLIP_KIND_NAMES } from '@/src/libs/clip-kinds';
import { formatExactLength } from '@/src/libs/duration';
import { formatSize } from '@/src/libs/file-size';
import { formatMoment } from '@/src/libs/moment';

export function ClipFacts({ clip }: { clip: Clip }) {
  const kind = CLIP_KIND_NAMES[clip.kind];
  const facts = {
    Duration: formatExactLength(clip.durationMs),
    Size: formatSize(clip.sizeBytes),
    Saved: formatMoment(clip.savedAt),
  };
  return (
    <View className="px-[18px] py-3.5 short:py-2.5">
      {!clip.title.toLowerCase().startsWith(kind.toLowerCase()) && (
        <Text variant="meta" tone="accentInk" className="font-semibold">
          {kind}
        </Text>
      )}
      <ClipTitle role="heading" aria-level={2} variant="header">
        {clip.title}
      </ClipTitle>
      <View className="mt-2.5 flex-row flex-wrap gap-x-4 gap-y-2">
        {Object.entries(facts).map(([name, value]) => (
          <View key={name} accessible className="max-w-full grow">
            <Text variant="meta">{name}</Text>
            <Text variant="row">{value}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
