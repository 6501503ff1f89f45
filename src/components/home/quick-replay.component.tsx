import { debounce } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { ReplayBadge } from '@/src/components/home/replay-badge.component';
import { Pressable } from '@/src/components/ui/pressable';
import { Text } from '@/src/components/ui/text';
import { formatLength } from '@/src/libs/duration';
import { describeUnderWay } from '@/src/libs/save-summary';
import { onCelebration } from '@/src/service/cue.service';
import { useIsLive } from '@/src/store/useConnection';
import { useIsPending } from '@/src/store/usePending';
import { useSaves } from '@/src/store/useSaves';
import { useStatus } from '@/src/store/useStatus';

const SAVED_SHOWN_MS = 1600;

/** True for a moment after a clip is saved. A newer save ends it, so the tick never stands for that one. */
function useJustSaved() {
  const [justSaved, setJustSaved] = useState(false);

  useEffect(() => {
    const end = debounce(() => setJustSaved(false), SAVED_SHOWN_MS);
    const stops = [
      onCelebration(() => {
        setJustSaved(true);
        end();
      }),
      useSaves.subscribe(
        (now, before) => now.saves.length > before.saves.length && end.flush(),
      ),
      end.cancel,
    ];
    return () => stops.forEach(stop => stop());
  }, []);

  return justSaved;
}

function useProgress() {
  const justSaved = useJustSaved();
  const underWay = useSaves(state => describeUnderWay(state.saves));
  const length = useStatus(state => formatLength(state.bufferLengthSec * 1000));

  if (justSaved) {
    return { phase: 'saved', caption: underWay || 'Saved' } as const;
  }
  return underWay
    ? ({ phase: 'saving', caption: underWay } as const)
    : ({ phase: 'ready', caption: `Save the last ${length}` } as const);
}

export function QuickReplay() {
  const quickReplay = useSaves(state => state.quickReplay);
  const isLive = useIsLive();
  const isPending = useIsPending('quick');
  const { phase, caption } = useProgress();

  return (
    <Pressable
      aria-label="Quick Replay"
      accessibilityHint={caption}
      isDisabled={!isLive}
      isPending={isPending}
      onPress={quickReplay}
      className="grow items-center justify-center gap-3 overflow-hidden rounded-3xl bg-accent p-4 tablet:gap-4 short:flex-row short:gap-4 short:py-2"
    >
      <ReplayBadge phase={phase} />
      <View className="max-w-full shrink tablet:gap-2">
        <Text
          variant="title"
          tone="onAccent"
          className="text-center tablet:text-5xl tablet:leading-[3.75rem]"
        >
          Quick Replay
        </Text>
        <Text
          variant="row"
          tone="onAccent"
          className="text-center tablet:text-2xl"
        >
          {caption}
        </Text>
      </View>
    </Pressable>
  );
}
