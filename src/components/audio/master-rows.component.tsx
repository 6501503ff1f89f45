import { View } from 'react-native';
import {
  useMasterSwitch,
  type Master,
} from '@/src/components/audio/useMasterSwitch';
import { Glass } from '@/src/components/ui/glass';
import { RowPicture } from '@/src/components/ui/list-row';
import { SwitchRow } from '@/src/components/ui/switch';

function MasterRow({ master }: { master: Master }) {
  const { label, icon, isOn, setOn, ...row } = useMasterSwitch(master);
  return (
    <SwitchRow
      {...row}
      title={label}
      subtitle={isOn ? 'In your clips' : 'Left out of clips'}
      picture={<RowPicture icon={icon} tone={isOn ? 'accentInk' : 'danger'} />}
      value={isOn}
      onChange={setOn}
      className="deck:flex-1"
    />
  );
}

export function MasterRows() {
  return (
    <Glass className="deck:flex-row">
      <MasterRow master="mic" />
      <View className="mx-[18px] h-px bg-ink/10 deck:mx-0 deck:h-12 deck:w-px deck:self-center" />
      <MasterRow master="system" />
    </Glass>
  );
}
