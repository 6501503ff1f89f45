import { useIsLive } from '@/src/store/useConnection';
import { useIsPending } from '@/src/store/usePending';
import { useStatus } from '@/src/store/useStatus';

const MASTERS = {
  mic: {
    label: 'Microphone',
    field: 'micOn',
    action: 'setMic',
    icons: { on: 'microphone', off: 'microphone-off' },
  },
  system: {
    label: 'System audio',
    field: 'systemAudioOn',
    action: 'setSystemAudio',
    icons: { on: 'volume-high', off: 'volume-off' },
  },
} as const;

export type Master = keyof typeof MASTERS;

/** One of the two switches that Home and Audio both show. */
export function useMasterSwitch(master: Master) {
  const { label, field, action, icons } = MASTERS[master];
  const isOn = useStatus(state => state[field]);
  return {
    label,
    icon: isOn ? icons.on : icons.off,
    isOn,
    setOn: useStatus(state => state[action]),
    isPending: useIsPending(master),
    isDisabled: !useIsLive(),
  };
}
