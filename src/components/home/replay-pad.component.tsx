import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';
import { QuickReplay } from '@/src/components/home/quick-replay.component';
import { useDeckSizes } from '@/src/components/home/useDeckSizes';
import { Icon } from '@/src/components/ui/icon';
import {
  Pressable,
  PressGuard,
  type PressableProps,
} from '@/src/components/ui/pressable';
import { Spinner } from '@/src/components/ui/spinner';
import { Text } from '@/src/components/ui/text';
import { allowedChoices, longestMinutes } from '@/src/libs/extended-window';
import { useIsLive } from '@/src/store/useConnection';
import { useDimming } from '@/src/store/useDimming';
import { useIsPending } from '@/src/store/usePending';
import { useSaves } from '@/src/store/useSaves';
import { useStatus } from '@/src/store/useStatus';

const padStyle = tva({ base: 'gap-2.5 tablet:gap-4 short:gap-2' });

const longReplayStyle = tva({
  base: 'min-h-14 flex-row items-center justify-center gap-2 rounded-3xl border border-accent-ink/40 bg-accent-soft px-1 py-1 tablet:min-h-20 short:min-h-11',
});

function LongReplayButton({
  label,
  className,
  children,
  ...props
}: PressableProps & { label: string }) {
  const isLive = useIsLive();
  return (
    <Pressable
      {...props}
      isDisabled={!isLive}
      className={longReplayStyle({ class: className })}
    >
      {children}
      <Text
        variant="header"
        tone="accentInk"
        className="shrink text-center tablet:text-2xl short:text-base"
      >
        {label}
      </Text>
    </Pressable>
  );
}

function LongReplays({ onChoose }: { onChoose(): void }) {
  const extendedReplay = useSaves(state => state.extendedReplay);
  const longest = useStatus(state => longestMinutes(state.maxExtendedSec));
  const isPending = useIsPending('extended');
  const { keyIcon } = useDeckSizes();
  const choices = allowedChoices(longest);

  return (
    <>
      <LongReplayButton
        label="Extended Replay"
        isPending={isPending}
        onPress={onChoose}
      >
        {isPending ? (
          <Spinner />
        ) : (
          <Icon name="history" size={keyIcon} tone="accentInk" />
        )}
      </LongReplayButton>
      {choices.length > 0 && (
        <View className="hidden flex-row gap-2 deck:flex tablet:gap-4">
          {choices.map(minutes => (
            <LongReplayButton
              key={minutes}
              label={`${minutes} min`}
              aria-label={`Replay ${minutes} min`}
              isPending={isPending}
              onPress={() => extendedReplay(minutes * 60)}
              className="flex-1"
            />
          ))}
        </View>
      )}
    </>
  );
}

interface Props {
  onChooseWindow(): void;
  className?: string;
}

/** Every button that saves the past. A moment can't wait, so they work on a dimmed screen too. */
export function ReplayPad({ onChooseWindow, className }: Props) {
  const admitReplayPress = useDimming(state => state.admitReplayPress);
  return (
    <PressGuard value={admitReplayPress}>
      <View className={padStyle({ class: className })}>
        <QuickReplay />
        <LongReplays onChoose={onChooseWindow} />
      </View>
    </PressGuard>
  );
}
