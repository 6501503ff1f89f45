import { create } from 'zustand';
import { sendCommand } from '@/src/service/command.service';
import { loadCredential } from '@/src/service/credential.service';
import { link } from '@/src/service/link.service';
import { startVisit, type Visit } from '@/src/service/visit.service';
import { findComputer, useComputers } from '@/src/store/useComputers';
import { useSettings } from '@/src/store/useSettings';
import { offers } from '@/src/store/useStatus';
import type { Credential, Sighting } from '@/src/types/computer.type';
import type { LinkState, Route } from '@/src/types/link.type';
import type { Endpoint } from '@/src/types/platform.type';

export type Place = 'onboarding' | 'tabs';

interface ConnectOptions {
  /** Where the app stands until it is connected. */
  place?: Place;
  /** Addresses that the player typed, so there is no need to ask. */
  typed?: Endpoint[];
  /** A pairing just allowed. */
  paired?: { credential: Credential; route?: Route };
}

interface ConnectionState {
  /** False until what the phone has stored is read. */
  ready: boolean;
  place: Place;
  connection: LinkState;
  /** The paired computer in use or being tried. Null in demo mode. */
  computerId: string | null;
  computerName: string;
  demo: boolean;
  /** The token is missing or the computer turned the handshake down: offer "Pair again". */
  needsPairing: boolean;
  /** Where an unencrypted pairing's computer now claims to be. The player is asked once. */
  newAddresses: Endpoint[];
  connect(computerId: string | null, options?: ConnectOptions): Promise<void>;
  /** Leaves the computer in use, for Discovery. */
  chooseAnother(): void;
  forget(computerId: string): Promise<void>;
  answerNewAddress(trusted: boolean): void;
  noteLink(connection: LinkState, endpoint?: Endpoint): void;
  noteSighting(sighting: Sighting): void;
  /** Secure storage can fail for a while, as it does until an iPhone is unlocked. */
  retryCredential(): void;
}

const NO_COMPUTER = {
  computerId: null,
  computerName: '',
  demo: false,
  needsPairing: false,
  newAddresses: [],
};

export const useConnection = create<ConnectionState>((set, get) => {
  let visit: Visit | undefined;

  function leave(place: Place) {
    visit = undefined;
    link.close();
    set({ ...NO_COMPUTER, place });
  }

  /** Compares what is stored with what discovery shows. */
  function review() {
    const own = visit?.ownSighting();
    if (get().connection !== 'connected') {
      set({ newAddresses: visit?.unaskedAddresses() ?? [] });
    } else if (own) {
      useComputers
        .getState()
        .amend(own.id, { name: own.name, desktopVersion: own.version });
      set({ computerName: own.name });
    }
  }

  return {
    ...NO_COMPUTER,
    ready: false,
    place: 'onboarding',
    connection: 'disconnected',

    async connect(
      computerId,
      { place = 'onboarding', typed = [], paired } = {},
    ) {
      const computer = findComputer(computerId);
      if (!computer) {
        return leave('onboarding');
      }
      leave(place);
      const thisVisit = (visit = startVisit(computer, typed));
      useSettings.getState().update({ lastComputerId: computer.id });
      set({ computerId, computerName: computer.name });

      const credential =
        paired?.credential ?? (await loadCredential(computer.id));
      if (visit !== thisVisit) {
        return;
      }
      if (!credential) {
        return set({ needsPairing: true, place: 'onboarding' });
      }
      useComputers
        .getState()
        .amend(computerId, { encrypted: credential.encrypted });
      thisVisit.open(credential, paired?.route);
      review();
    },

    chooseAnother: () => leave('onboarding'),

    forget(computerId) {
      if (computerId === get().computerId) {
        if (offers('pair.forget')) {
          sendCommand('pair.forget', {});
        }
        leave('onboarding');
      }
      if (computerId === useSettings.getState().lastComputerId) {
        useSettings.getState().update({ lastComputerId: null });
      }
      return useComputers.getState().remove(computerId);
    },

    answerNewAddress(trusted) {
      visit?.answer(get().newAddresses, trusted);
      set({ newAddresses: [] });
    },

    noteLink(connection, endpoint) {
      if (connection === 'connected') {
        useComputers.getState().amend(get().computerId, {
          ...endpoint,
          lastConnectedAt: new Date().toISOString(),
        });
        set({
          connection,
          place: 'tabs',
          needsPairing: false,
          newAddresses: [],
        });
      } else {
        set({ connection });
      }
      if (connection === 'connected' || connection === 'reconnecting') {
        review();
      }
    },

    noteSighting(sighting) {
      if (get().connection === 'disconnected') {
        return get().retryCredential();
      }
      review();
      if (get().connection !== 'connected') {
        visit?.hear(sighting);
      }
    },

    retryCredential() {
      const { connection, needsPairing, computerId, connect } = get();
      if (connection === 'disconnected' && needsPairing) {
        void connect(computerId);
      }
    },
  };
});

/** Whether controls work. While it is false they are disabled, and the meters dimmed. */
export const useIsLive = () =>
  useConnection(state => state.connection === 'connected');
