import { create } from 'zustand';
import { dialableEndpoints } from '@/src/libs/address-book';
import {
  loadCredential,
  storeCredential,
} from '@/src/service/credential.service';
import { lookUp } from '@/src/service/lookup.service';
import {
  requestPairing,
  type PairingFailure,
  type PairingGrant,
} from '@/src/service/pairing.service';
import { findComputer, useComputers } from '@/src/store/useComputers';
import { useConnection } from '@/src/store/useConnection';
import { useDiscovery } from '@/src/store/useDiscovery';
import type { Candidate } from '@/src/types/computer.type';

export interface PairingAttempt {
  candidate: Candidate;
  /** `unstored`: allowed, but this phone's secure storage refused the token. */
  stage:
    | 'connecting'
    | 'waiting'
    | 'approved'
    | 'unstored'
    | PairingFailure['stage'];
  code?: string;
  /** The computer's own words, when it declined for a reason other than the player's answer. */
  reason?: string;
  /** An impostor can approve itself, so replacing an encrypted pairing needs the player's word too. */
  needsConfirmation: boolean;
}

interface PairingState {
  /** Pairing is on screen while this is set. */
  attempt: PairingAttempt | null;
  start(candidate: Candidate): void;
  lookUp: typeof lookUp;
  /** Connects to the computer found at a typed address, pairing first if it must. */
  openTyped(candidate: Candidate): void;
  /** Pairs anew with the computer in use. */
  pairAgain(): void;
  retry(): void;
  /** "My computer shows this code". */
  confirmCode(): void;
  /** Leaves Pairing, and goes back to trying the computer that was in use. */
  cancel(): void;
  /** Ends an attempt whose socket cannot be kept, as in the background. */
  interrupt(): void;
}

export const usePairing = create<PairingState>((set, get) => {
  let running:
    { stop(): void; grant?: PairingGrant; storing?: boolean } | undefined;
  let previousComputerId: string | null = null;

  function update(change: Partial<PairingAttempt>) {
    set(({ attempt }) => ({ attempt: attempt && { ...attempt, ...change } }));
  }

  function stop() {
    running?.stop();
    running = undefined;
  }

  async function complete(
    candidate: Candidate,
    { token, endpoint, route }: PairingGrant,
  ) {
    const credential = { token, encrypted: candidate.encrypted };
    // The credential outlasts a damaged list of computers, and still rules out a downgrade.
    if (
      !candidate.encrypted &&
      (await loadCredential(candidate.id))?.encrypted
    ) {
      stop();
      return update({ stage: 'unverified' });
    }
    try {
      await storeCredential(candidate.id, credential);
    } catch {
      stop();
      return update({ stage: 'unstored' });
    }
    running = undefined;
    useComputers.getState().add(candidate, endpoint);
    void useConnection
      .getState()
      .connect(candidate.id, { place: 'tabs', paired: { credential, route } });
    set({ attempt: null });
  }

  function completeIfAgreed() {
    const { attempt } = get();
    if (!attempt || !running?.grant || running.storing) {
      return;
    }
    if (attempt.needsConfirmation) {
      // The player may take a while. The link opens afresh with `auth` once they confirm.
      running.stop();
      running.grant.route = undefined;
    } else {
      running.storing = true;
      void complete(attempt.candidate, running.grant);
    }
  }

  return {
    attempt: null,

    start(offered) {
      if (running?.storing) {
        return;
      }
      stop();
      if (!get().attempt) {
        previousComputerId = useConnection.getState().computerId;
      }
      // Whatever is advertised, an encrypted pairing is only ever replaced by another.
      const needsConfirmation = findComputer(offered.id)?.encrypted ?? false;
      const candidate = {
        ...offered,
        encrypted: offered.encrypted || needsConfirmation,
      };
      set({ attempt: { candidate, stage: 'connecting', needsConfirmation } });
      useConnection.getState().chooseAnother();
      running = {
        stop: requestPairing(candidate, {
          onCode: code => update({ stage: 'waiting', code }),
          onGrant(grant) {
            running = running && { ...running, grant };
            update({ stage: 'approved' });
            completeIfAgreed();
          },
          onFailure(failure) {
            running = undefined;
            update(failure);
          },
        }),
      };
    },

    lookUp,

    openTyped(candidate) {
      const { computerId, needsPairing, connect } = useConnection.getState();
      if (
        findComputer(candidate.id) &&
        !(needsPairing && computerId === candidate.id)
      ) {
        void connect(candidate.id, { typed: candidate.endpoints });
      } else {
        get().start(candidate);
      }
    },

    pairAgain() {
      const computer = findComputer(useConnection.getState().computerId);
      if (computer) {
        const { sightings } = useDiscovery.getState();
        const { id, name, desktopVersion: version, encrypted } = computer;
        const endpoints = dialableEndpoints(computer, sightings, []);
        get().start(
          sightings.find(sighting => sighting.id === id) ?? {
            id,
            name,
            version,
            encrypted,
            endpoints,
          },
        );
      }
    },

    retry() {
      const { attempt, start } = get();
      if (attempt) {
        start(attempt.candidate);
      }
    },

    confirmCode() {
      if (get().attempt?.code) {
        update({ needsConfirmation: false });
        completeIfAgreed();
      }
    },

    cancel() {
      if (get().attempt && !running?.storing) {
        stop();
        set({ attempt: null });
        void useConnection.getState().connect(previousComputerId);
      }
    },

    interrupt() {
      if (running && !running.grant) {
        stop();
        update({ stage: 'lost' });
      }
    },
  };
});
