import {
  useMasterSwitch,
  type Master,
} from '@/src/components/audio/useMasterSwitch';
import { Glass } from '@/src/components/ui/glass';
import { Divider, RowPicture } from '@/src/components/ui/list-row';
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
    />
  );
}

export function MasterRows() {
  return (
    <Glass>
      <MasterRow master="mic" />
      <Divider />
      <MasterRow master="system" />
    </Glass>
  );
}
