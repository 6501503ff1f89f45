import { View } from 'react-native';
import {
  useMasterSwitch,
  type Master,
} from '@/src/components/audio/useMasterSwitch';
import { DeckKey } from '@/src/components/home/deck-key.component';
import { useActiveDisplays } from '@/src/components/home/useActiveDisplays';
import { useIsLive } from '@/src/store/useConnection';
import { useIsPending } from '@/src/store/usePending';
import { useSaves } from '@/src/store/useSaves';
import { useSettings } from '@/src/store/useSettings';
import { useStatus } from '@/src/store/useStatus';

const RECORD = {
  label: 'Record',
  value: 'Ready',
  icon: 'record-circle-outline',
  look: 'armed',
} as const;

const STOP = {
  label: 'Stop',
  value: 'Recording',
  icon: 'stop',
  look: 'recording',
} as const;

function RecordKey() {
  const recording = useStatus(state => state.recording);
  const start = useStatus(state => state.startRecording);
  const stop = useSaves(state => state.stopRecording);
  return (
    <DeckKey
      {...(recording ? STOP : RECORD)}
      isDisabled={!useIsLive()}
      isPending={useIsPending('record')}
      onPress={recording ? stop : start}
    />
  );
}

function MasterKey({ master }: { master: Master }) {
  const { isOn, setOn, ...key } = useMasterSwitch(master);
  return (
    <DeckKey
      {...key}
      role="switch"
      aria-checked={isOn}
      value={isOn ? 'On' : 'Off'}
      look={isOn ? 'on' : 'silenced'}
      onPress={() => setOn(!isOn)}
    />
  );
}

function DisplayKey({ onPress }: { onPress(): void }) {
  const active = useActiveDisplays();
  return (
    <DeckKey
      label="Display"
      value={
        active.length > 1
          ? `${active.length} displays`
          : (active[0]?.name ?? 'None')
      }
      icon="monitor"
      look="picker"
      isDisabled={!useIsLive()}
      isPending={useIsPending('display')}
      onPress={onPress}
    />
  );
}

function ProfileKey({ onPress }: { onPress(): void }) {
  const name = useStatus(
    ({ profiles, activeProfileId }) =>
      profiles.find(({ id }) => id === activeProfileId)?.name,
  );
  return (
    <DeckKey
      label="Profile"
      value={name ?? 'None'}
      icon="tune-variant"
      look="picker"
      isDisabled={!useIsLive()}
      isPending={useIsPending('profile')}
      onPress={onPress}
    />
  );
}

/** The phone's own setting, so it works without the link. */
function DeckModeKey() {
  const isOn = useSettings(state => state.deckMode);
  const update = useSettings(state => state.update);
  return (
    <DeckKey
      role="switch"
      aria-checked={isOn}
      accessibilityHint="Keeps the screen awake"
      label="Deck mode"
      value={isOn ? 'Stays awake' : 'Off'}
      icon={isOn ? 'lightbulb-on' : 'lightbulb-outline'}
      look={isOn ? 'on' : 'off'}
      onPress={() => update({ deckMode: !isOn })}
    />
  );
}

interface Props {
  onChooseDisplay(): void;
  onChooseProfile(): void;
}

export function Keys({ onChooseDisplay, onChooseProfile }: Props) {
  return (
    <View className="flex-row flex-wrap content-stretch gap-2.5 wide:grow tablet:gap-4 short:gap-1.5">
      <RecordKey />
      <MasterKey master="mic" />
      <MasterKey master="system" />
      <DisplayKey onPress={onChooseDisplay} />
      <ProfileKey onPress={onChooseProfile} />
      <DeckModeKey />
    </View>
  );
}
