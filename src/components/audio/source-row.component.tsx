import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { memo } from 'react';
import { View } from 'react-native';
import type { AudioSource } from '@/protocol/model.type';
import { LevelMeter } from '@/src/components/audio/level-meter.component';
import { SoundPicture } from '@/src/components/audio/sound-picture.component';
import { IconButton } from '@/src/components/ui/button';
import { Glass } from '@/src/components/ui/glass';
import { Icon } from '@/src/components/ui/icon';
import { Slider } from '@/src/components/ui/slider';
import { Text } from '@/src/components/ui/text';
import { sourceIcon } from '@/src/libs/source-icon';
import { useTextRoom } from '@/src/libs/useTextRoom';
import { useIsLive } from '@/src/store/useConnection';
import { useMixer } from '@/src/store/useMixer';
import { useIsPending } from '@/src/store/usePending';
import { useFeature } from '@/src/store/useStatus';

const muteStyle = tva({
  base: 'rounded-2xl',
  variants: { muted: { true: 'bg-danger-soft', false: 'bg-well' } },
});

type MuteProps = Pick<AudioSource, 'id' | 'name' | 'muted'>;

const MuteButton = memo(({ id, name, muted }: MuteProps) => {
  const setMuted = useMixer(state => state.setMuted);
  return (
    <IconButton
      label={`${muted ? 'Unmute' : 'Mute'} ${name}`}
      icon={muted ? 'volume-off' : 'volume-high'}
      iconSize={22}
      tone={muted ? 'danger' : 'ink'}
      isDisabled={!useIsLive()}
      isPending={useIsPending(`mute:${id}`)}
      onPress={() => setMuted(id, !muted)}
      className={muteStyle({ muted })}
    />
  );
});

/** Takes the source's fields one by one, so that a change to another source leaves it alone. */
export const SourceRow = memo((source: AudioSource) => {
  const { id, name, muted, audible } = source;
  const volume = useMixer(state => state.wanted.get(id)) ?? source.volume;
  const setVolume = useMixer(state => state.setVolume);
  const hasLevels = useFeature('audio.levels');
  const isLive = useIsLive();
  const textRoom = useTextRoom();
  const change = (value: number) => setVolume(id, value);

  return (
    <Glass role="group" aria-label={name} className="mt-2.5">
      <View className="flex-row items-center gap-3 px-[18px]">
        <SoundPicture
          icon={sourceIcon(source)}
          tone={muted ? 'muted' : 'accentInk'}
        />
        <View className="flex-1 pt-3 deck:flex-row deck:items-center deck:gap-5 deck:pb-3">
          <View className="gap-1.5 deck:flex-1">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-1">
              <Text
                variant="row"
                numberOfLines={2}
                className="min-w-[5.5rem] flex-1"
                style={textRoom(88)}
              >
                {name}
              </Text>
              <Text
                variant="label"
                tone={muted ? 'danger' : 'muted'}
                className="ml-auto min-w-[2.75rem] text-right"
              >
                {muted ? 'Muted' : `${volume}%`}
              </Text>
            </View>
            {hasLevels && <LevelMeter sourceId={id} />}
          </View>
          <Slider
            label={`${name} volume`}
            value={volume}
            isDisabled={!isLive}
            onChange={change}
            onCommit={change}
            className="deck:flex-1"
          />
        </View>
        <MuteButton id={id} name={name} muted={muted} />
      </View>
      {audible && (
        <View className="flex-row items-center gap-1.5 px-[18px] pb-3">
          <Icon name="headphones" size={14} tone="muted" />
          <Text variant="meta" className="flex-1">
            Also changes what you hear on the computer
          </Text>
        </View>
      )}
    </Glass>
  );
});
