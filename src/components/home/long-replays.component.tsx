import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';
import { useDeckSizes } from '@/src/components/home/useDeckSizes';
import { Icon } from '@/src/components/ui/icon';
import { Pressable, type PressableProps } from '@/src/components/ui/pressable';
import { Spinner } from '@/src/components/ui/spinner';
import { Text } from '@/src/components/ui/text';
import { allowedChoices, longestMinutes } from '@/src/libs/extended-window';
import { useIsLive } from '@/src/store/useConnection';
import { useIsPending } from '@/src/store/usePending';
import { useSaves } from '@/src/store/useSaves';
import { useStatus } from '@/src/store/useStatus';

const buttonStyle = tva({
  base: 'min-h-14 basis-0 items-center justify-center rounded-3xl border border-accent-ink/60 bg-surface py-0.5 tablet:min-h-20 short:min-h-12',
});

function LongReplayButton({ className, ...props }: PressableProps) {
  return (
    <Pressable
      {...props}
      isDisabled={!useIsLive()}
      isPending={useIsPending('extended')}
      className={buttonStyle({ class: className })}
    />
  );
}

/** Extended Replay and, on a deck, one tap for each length that the computer allows. */
export function LongReplays({ onChoose }: { onChoose(): void }) {
  const extendedReplay = useSaves(state => state.extendedReplay);
  const longest = useStatus(state => longestMinutes(state.maxExtendedSec));
  const isPending = useIsPending('extended');
  const { keyIcon, short, textRoom } = useDeckSizes();

  return (
    <View className="flex-row flex-wrap gap-2.5 tablet:gap-4 short:gap-1.5">
      <LongReplayButton
        aria-label="Extended Replay"
        onPress={onChoose}
        className="min-w-[4.25rem] grow-[3] flex-row gap-2 px-3 tablet:min-w-[10rem] short:px-0"
        style={textRoom(96)}
      >
        {isPending ? (
          <Spinner />
        ) : (
          !short && <Icon name="history" size={keyIcon} tone="accentInk" />
        )}
        <Text
          variant="header"
          tone="accentInk"
          className="shrink text-center tablet:text-xl short:text-sm"
        >
          Extended Replay
        </Text>
      </LongReplayButton>
      {allowedChoices(longest).map(minutes => (
        <LongReplayButton
          key={minutes}
          aria-label={`Replay ${minutes} min`}
          onPress={() => extendedReplay(minutes * 60)}
          className="hidden min-w-[2.75rem] grow deck:flex"
          style={textRoom(44)}
        >
          <Text
            variant="section"
            tone="accentInk"
            className="leading-6 tablet:text-3xl"
          >
            {minutes}
          </Text>
          <Text
            variant="meta"
            tone="accentInk"
            className="-mt-0.5 font-semibold tablet:text-base"
          >
            min
          </Text>
        </LongReplayButton>
      ))}
    </View>
  );
}
