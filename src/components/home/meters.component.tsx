import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';
import { Gauge } from '@/src/components/home/gauge.component';
import { RecordingTimer } from '@/src/components/home/recording-timer.component';
import { useActiveDisplays } from '@/src/components/home/useActiveDisplays';
import { Chip } from '@/src/components/ui/chip';
import { Glass } from '@/src/components/ui/glass';
import { filledSeconds, percentOf } from '@/src/libs/meters';
import { useTextRoom } from '@/src/libs/useTextRoom';
import { useIsLive } from '@/src/store/useConnection';
import { useStatus } from '@/src/store/useStatus';

const MEMORY_HIGH_PERCENT = 90;
const MOST_CHIPS = 2;

const readingsStyle = tva({
  base: 'gap-2.5 p-3 tablet:gap-4 tablet:p-5 short:gap-0.5 short:px-2.5 short:pb-1 short:pt-2',
  variants: { isLive: { false: 'opacity-40' } },
});

function BufferMeter() {
  const filled = useStatus(filledSeconds);
  const length = useStatus(state => Math.round(state.bufferLengthSec));
  const percent = useStatus(state =>
    percentOf(state.bufferFilledSec, state.bufferLengthSec),
  );
  return (
    <Gauge
      label="Buffer"
      amount={filled}
      limit={length}
      unit="s"
      percent={percent}
      sweep={360}
      tone="accentInk"
      className="grow-[3]"
    />
  );
}

function MemoryMeter() {
  const used = useStatus(state => Math.round(state.memUsedMB));
  const limit = useStatus(state => Math.round(state.memLimitMB));
  const percent = percentOf(used, limit);
  return (
    <Gauge
      label="Memory"
      amount={used}
      limit={limit}
      unit="MB"
      percent={percent}
      sweep={260}
      tone={percent < MEMORY_HIGH_PERCENT ? 'accentInk' : 'danger'}
      className="grow-[4]"
    />
  );
}

/** On one line, so that long names never push the buttons down. */
function DisplayChips() {
  const displays = useActiveDisplays();
  const textRoom = useTextRoom();
  const more = displays.length - MOST_CHIPS;
  return (
    <View
      role="group"
      aria-label="Active displays"
      className="min-w-[6rem] flex-1 flex-row justify-end gap-1"
      style={textRoom(96)}
    >
      {displays.slice(0, MOST_CHIPS).map(({ id, name }) => (
        <Chip
          key={id}
          icon={displays.length === 1 ? 'monitor' : undefined}
          label={name}
          className="min-w-14 justify-center"
        />
      ))}
      {more > 0 && <Chip label={`+${more}`} className="shrink-0" />}
    </View>
  );
}

export function Meters() {
  const isLive = useIsLive();
  return (
    <Glass>
      <View
        role="group"
        aria-label="Meters"
        aria-disabled={!isLive}
        className={readingsStyle({ isLive })}
      >
        <View className="flex-row flex-wrap gap-2">
          <BufferMeter />
          <MemoryMeter />
        </View>
        <View className="h-px bg-ink/10 short:hidden" />
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <RecordingTimer />
          <DisplayChips />
        </View>
      </View>
    </Glass>
  );
}
