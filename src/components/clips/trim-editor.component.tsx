import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { View, type HostInstance } from 'react-native';
import type { Clip } from '@/protocol/model.type';
import { trimProblem } from '@/protocol/trim-range';
import { ClipLayout } from '@/src/components/clips/clip-layout.component';
import { ClipPicture } from '@/src/components/clips/clip-picture.component';
import { TrimField } from '@/src/components/clips/trim-field.component';
import { TrimTrack } from '@/src/components/clips/trim-track.component';
import { Button } from '@/src/components/ui/button';
import { Text } from '@/src/components/ui/text';
import { newDraft, readTyped, withMoved } from '@/src/libs/trim-draft';
import {
  formatTrimTime,
  TRIM_EDGES,
  type TrimEdge,
  type TrimRange,
} from '@/src/libs/trim-edges';
import { useAnnouncement } from '@/src/libs/useAnnouncement';
import { useIsLive } from '@/src/store/useConnection';
import { useIsPending } from '@/src/store/usePending';
import { useSaves } from '@/src/store/useSaves';

/** iOS would take a handle dragged to the right for a swipe back. */
function useNoSwipeBack() {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}

interface Props {
  clip: Clip;
  initialRange?: TrimRange;
  /** With the range, if the computer has accepted one. */
  onClose(accepted?: TrimRange): void;
}

export function TrimEditor({ clip, initialRange, onClose }: Props) {
  const isLive = useIsLive();
  const isPending = useIsPending(`trim:${clip.id}`);
  const trim = useSaves(state => state.trim);
  const [draft, setDraft] = useState(newDraft(clip.durationMs, initialRange));
  const [focusedField, setFocusedField] = useState<HostInstance>();
  const { range, typed } = draft;
  const mistakes = TRIM_EDGES.map(edge => readTyped(draft, edge).mistake);
  const problem = trimProblem(range, clip.durationMs);
  const kept = `Keeps ${formatTrimTime(range.endMs - range.startMs)} of ${formatTrimTime(clip.durationMs)}`;
  useAnnouncement(problem);
  useNoSwipeBack();

  const move = useCallback(
    (edge: TrimEdge, ms: number) =>
      setDraft(latest => withMoved(latest, edge, ms)),
    [],
  );

  async function save() {
    if (await trim({ id: clip.id, ...range })) {
      onClose(range);
    }
  }

  return (
    <ClipLayout
      focusedField={focusedField}
      card={
        <>
          <ClipPicture clip={clip} atMs={range[draft.activeEdge]} />
          <TrimTrack
            clip={clip}
            range={range}
            isDisabled={!isLive}
            onMove={move}
          />
          <Text
            variant="label"
            tone={problem ? 'danger' : 'muted'}
            className="px-3 pb-3 text-center short:pb-2"
          >
            {kept}
          </Text>
        </>
      }
    >
      <View className="flex-row flex-wrap gap-x-4 gap-y-3">
        {TRIM_EDGES.map((edge, index) => (
          <TrimField
            key={edge}
            edge={edge}
            text={typed[edge] ?? formatTrimTime(range[edge])}
            mistake={mistakes[index]}
            isDisabled={!isLive}
            onEdit={setDraft}
            onFocusChange={setFocusedField}
          />
        ))}
      </View>
      {!!problem && (
        <Text
          role="alert"
          variant="secondary"
          tone="danger"
          className="text-center"
        >
          {problem}
        </Text>
      )}
      <View className="mt-1 flex-row flex-wrap-reverse gap-3">
        <Button
          label="Cancel"
          variant="outline"
          onPress={() => onClose()}
          className="grow"
        />
        <Button
          label="Save trimmed copy"
          accessibilityHint={problem ?? undefined}
          isDisabled={!isLive || problem !== null || mistakes.some(Boolean)}
          isPending={isPending}
          onPress={save}
          className="max-w-full grow-[3]"
        />
      </View>
      <Text variant="secondary" className="text-center">
        The original clip is kept.
      </Text>
    </ClipLayout>
  );
}
