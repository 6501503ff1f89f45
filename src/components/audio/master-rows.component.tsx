import { View } from 'react-native';
import { SoundPicture } from '@/src/components/audio/sound-picture.component';
import {
  useMasterSwitch,
  type Master,
} from '@/src/components/audio/useMasterSwitch';
import { Glass } from '@/src/components/ui/glass';
import { SwitchRow } from '@/src/components/ui/switch';

function MasterRow({ master }: { master: Master }) {
  const { label, icon, isOn, setOn, ...row } = useMasterSwitch(master);
  return (
    <Glass className="min-w-[49%] max-w-full grow">
      <SwitchRow
        {...row}
        title={label}
        subtitle={isOn ? 'In your clips' : 'Left out of clips'}
        picture={
          <SoundPicture icon={icon} tone={isOn ? 'accentInk' : 'danger'} />
        }
        value={isOn}
        onChange={setOn}
      />
    </Glass>
  );
}

export function MasterRows() {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <MasterRow master="mic" />
      <MasterRow master="system" />
    </View>
  );
}
