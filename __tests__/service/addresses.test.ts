import { diskWith } from '@/__tests__/support/disk';
import { state } from '@/__tests__/support/remote';
import {
  launchConnected,
  launchScripted,
  pass,
  record,
} from '@/__tests__/support/scripted';

const otherComputer = record({ instance: 'Other' }, { id: 'other' });

test.each([200, 1000])(
  'a clear token is kept from a computer that turns up at the stored address after %i ms',
  async afterMs => {
    const { computer, remote } = await launchScripted({ afterMs });
    remote.announce(otherComputer);
    computer.sockets.forEach(socket => socket.opened());
    await pass(30_000);
    expect(computer.sent('auth')).toEqual([]);
    expect(computer.sockets).toHaveLength(afterMs < 600 ? 0 : 1);
  },
);

test('a computer known only by its address is still dialled once discovery names it', async () => {
  const { computer, remote } = await launchConnected(
    {},
    { disk: diskWith({ id: '127.0.0.1:47800' }) },
  );
  await computer.drop();
  remote.announce(otherComputer);
  await computer.connect();
  expect(state.connection.connection).toBe('connected');
});
