// What happens to a computer's live data as the link comes and goes.
import { settleAllCommands } from '@/src/service/command.service';
import { useClips } from '@/src/store/useClips';
import { findComputer } from '@/src/store/useComputers';
import { useConnection } from '@/src/store/useConnection';
import { useMixer } from '@/src/store/useMixer';
import { useSaves } from '@/src/store/useSaves';
import { useStatus } from '@/src/store/useStatus';
import type { LinkState } from '@/src/types/link.type';
import type { Save } from '@/src/types/save.type';

interface SetAside {
  clips: ReturnType<typeof useClips.getState>;
  saves: Save[];
}

/** A computer that is forgotten and paired anew starts afresh. */
function pairingInUse() {
  const computer = findComputer(useConnection.getState().computerId);
  return computer && `${computer.pairedAt} ${computer.id}`;
}

export function createHandover(): (state: LinkState) => void {
  // Nothing of one computer may show under the next, yet an unsettled save must not be lost.
  const setAside = new Map<string | undefined, SetAside>();

  function leave() {
    const pairing = pairingInUse();
    if (pairing) {
      setAside.set(pairing, {
        clips: useClips.getState(),
        saves: useSaves.getState().saves,
      });
    }
    [useStatus, useClips, useSaves].forEach(store => store.getState().reset());
  }

  function comeBack() {
    const kept = setAside.get(pairingInUse());
    if (kept) {
      useClips.setState(kept.clips);
      useSaves.setState({ saves: kept.saves });
      setAside.delete(pairingInUse());
    }
  }

  return state => {
    if (state === 'connecting') {
      comeBack();
    } else if (state !== 'connected') {
      settleAllCommands(state === 'reconnecting' ? 'lost' : 'left');
      useSaves.getState().noteLinkLost();
      useClips.getState().noteLinkLost();
      useMixer.getState().reset();
    }
    if (state === 'disconnected') {
      leave();
    }
  };
}
