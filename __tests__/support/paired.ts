import { eventually } from '@/__tests__/support/cleanup';
import { launchRemote, state } from '@/__tests__/support/remote';
import { startGate } from '@/__tests__/support/servers';

export const connection = expected =>
  eventually(() => expect(state.connection.connection).toBe(expected));

/** Taps the computer in Discovery, and waits until both ends show one code. */
export async function askToPair(remote, computer, address) {
  remote.announce({ ...computer.announcement, ...address });
  const sighting = () =>
    state.discovery.sightings.find(({ id }) => id === computer.id);
  await eventually(() => expect(sighting()).toBeDefined());
  state.pairing.start(sighting());
  await eventually(() =>
    expect(state.pairing.attempt.code).toBe(computer.gate.prompt().code),
  );
}

export async function pairWith(remote, computer, address) {
  await askToPair(remote, computer, address);
  computer.allow();
  await connection('connected');
}

export async function launchPaired() {
  const [computer, remote] = [await startGate(), await launchRemote()];
  await pairWith(remote, computer);
  return { computer, remote };
}
