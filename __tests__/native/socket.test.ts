// The transport over React Native's own WebSocket class, which differs from a browser's.
import { NativeModules } from 'react-native';
import { createSocketTransport } from '@/src/service/socket.service';
import { emit, onIos } from './support/phone';

const { connect, send, close } = NativeModules.WebSocketModule;

function dial(host = '192.168.1.20') {
  const transport = createSocketTransport({ host, port: 47800 });
  const received = jest.fn();
  const ended = jest.fn();
  transport.onMessage(received);
  transport.onClose(ended);
  const opening = transport.connect();
  const id = connect.mock.lastCall?.[3];
  const report = (event, body) => emit(`websocket${event}`, { id, ...body });
  return { transport, opening, id, report, received, ended };
}

test('carries text both ways and ignores binary frames', async () => {
  const { transport, opening, id, report, received } = dial();
  transport.send('too early');
  report('Open', { protocol: '' });
  await opening;
  transport.send('hello');
  report('Message', { type: 'binary', data: 'AAEC' });
  report('Message', { type: 'text', data: 'welcome' });

  expect(connect.mock.lastCall[0]).toBe('ws://192.168.1.20:47800');
  expect(send.mock.calls).toEqual([['hello', id]]);
  expect(received.mock.calls).toEqual([['welcome']]);
});

test('ends once when the computer refuses', async () => {
  const { opening, report, ended } = dial();
  report('Failed', { message: onIos ? 'Connection refused' : null });

  await expect(opening).rejects.toThrow();
  expect(ended).toHaveBeenCalledTimes(1);
});

test('sends nothing after the computer has closed', async () => {
  const { transport, opening, report, ended } = dial();
  report('Open', { protocol: '' });
  await opening;
  report('Closed', { code: 1001, reason: onIos ? null : '' });
  transport.send('too late');

  expect(ended).toHaveBeenCalledTimes(1);
  expect(send).not.toHaveBeenCalled();
});

test('hangs up a socket that opens after it was abandoned', async () => {
  const { transport, opening, id, report, received } = dial();
  transport.close();
  await expect(opening).rejects.toThrow();
  close.mockClear();
  report('Open', { protocol: '' });
  report('Message', { type: 'text', data: 'late' });

  expect(close.mock.calls).toEqual([[1000, '', id]]);
  expect(received).not.toHaveBeenCalled();
});

test.each(['fe80::1%wlan0', 'desk pc.local', 'desk..local', ''])(
  'never hands the platform "%s", which would crash Android',
  async host => {
    await expect(dial(host).opening).rejects.toThrow();
    expect(connect).not.toHaveBeenCalled();
  },
);
