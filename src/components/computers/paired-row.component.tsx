import { useState } from 'react';
import { View } from 'react-native';
import { EncryptionChip } from '@/src/components/computers/encryption-chip.component';
import { IconButton } from '@/src/components/ui/button';
import { ConfirmDialog } from '@/src/components/ui/dialog';
import { ListRow } from '@/src/components/ui/list-row';
import { NoticeAction, NoticeStrip } from '@/src/components/ui/notice-strip';
import { formatMoment } from '@/src/libs/moment';
import { useConnection } from '@/src/store/useConnection';
import { useDemo } from '@/src/store/useDemo';
import { usePairing } from '@/src/store/usePairing';
import type { PairedComputer } from '@/src/types/computer.type';

const STATE_WORDS = {
  connected: 'Connected',
  connecting: 'Connecting…',
  reconnecting: 'Connecting…',
  disconnected: null,
};

export function PairedRow({ computer }: { computer: PairedComputer }) {
  const { id, name, encrypted, lastConnectedAt } = computer;
  const connection = useConnection(state =>
    state.computerId === id ? state.connection : 'disconnected',
  );
  const needsPairing = useConnection(
    state => state.computerId === id && state.needsPairing,
  );
  const demo = useConnection(state => state.demo);
  const connect = useConnection(state => state.connect);
  const forget = useConnection(state => state.forget);
  const exitDemo = useDemo(state => state.exit);
  const pairAgain = usePairing(state => state.pairAgain);
  const [isForgetting, setIsForgetting] = useState(false);
  const isConnected = connection === 'connected';
  const lastConnected = lastConnectedAt
    ? `Last connected ${formatMoment(lastConnectedAt)}`
    : 'Not connected yet';

  return (
    <View>
      <View className="flex-row items-center pr-2">
        <ListRow
          title={name}
          titleLines={2}
          subtitle={STATE_WORDS[connection] ?? lastConnected}
          icon={isConnected ? 'monitor-shimmer' : 'monitor'}
          trailing={null}
          onPress={
            isConnected ? undefined : () => (demo ? exitDemo(id) : connect(id))
          }
          className="flex-1 pr-0"
        >
          <EncryptionChip encrypted={encrypted} className="mt-1.5 self-start" />
        </ListRow>
        <IconButton
          label={`Forget ${name}`}
          icon="trash-can-outline"
          tone="muted"
          iconSize={22}
          onPress={() => setIsForgetting(true)}
        />
      </View>
      {needsPairing && (
        <NoticeStrip
          icon="key-alert-outline"
          text="This phone wasn't recognised"
          className="px-[18px]"
        >
          <NoticeAction label="Pair again" onPress={pairAgain} />
        </NoticeStrip>
      )}
      <ConfirmDialog
        isOpen={isForgetting}
        onClose={() => setIsForgetting(false)}
        title={`Forget ${name}?`}
        message="Its pairing and theme are removed from this phone. Your clips stay on the computer."
        confirmLabel="Forget"
        action="danger"
        onConfirm={() => forget(id)}
      />
    </View>
  );
}
