import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useDeckSizes } from '@/src/components/home/useDeckSizes';
import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { formatElapsed } from '@/src/libs/duration';
import { useIsLive } from '@/src/store/useConnection';
import { useStatus } from '@/src/store/useStatus';

/** Counts by itself between ticks, waking once a second. It stands still while the link is down. */
function useElapsedMs() {
  const since = useStatus(state => state.recordingSince);
  const isLive = useIsLive();
  const [now, setNow] = useState(() => performance.now());

  useEffect(() => {
    if (since === null || !isLive) {
      return;
    }
    let timer: ReturnType<typeof setTimeout>;
    const count = () => {
      const time = performance.now();
      setNow(time);
      timer = setTimeout(count, Math.ceil(1000 - ((time - since) % 1000)));
    };
    count();
    return () => clearTimeout(timer);
  }, [since, isLive]);

  return since === null ? 0 : now - since;
}

export function RecordingTimer() {
  const recording = useStatus(state => state.recording);
  const elapsed = formatElapsed(useElapsedMs());
  const { keyIcon } = useDeckSizes();
  const tone = recording ? 'danger' : 'muted';

  return (
    <View
      accessible
      role="timer"
      aria-label={`Elapsed time ${elapsed}`}
      className="flex-row items-center gap-1.5"
    >
      <Icon
        name={recording ? 'record-circle' : 'timer-outline'}
        size={keyIcon - 4}
        tone={tone}
      />
      <Text variant="section" tone={tone} className="tablet:text-4xl">
        {elapsed}
      </Text>
    </View>
  );
}
