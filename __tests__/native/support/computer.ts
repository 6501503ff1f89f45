// The real gate and sample engine, at the far end of the native WebSocket module.
import { NativeModules } from 'react-native';
import { createSampleEngine } from '@/dev/demo/sample-engine';
import { createGate } from '@/protocol/computer/gate.service';
import { createCaptureHost } from '@/protocol/computer/host.service';
import { THEME_PRESETS } from '@/protocol/theme-presets';
import { createWire } from '@/protocol/wire';
import { emit } from './phone';

export function startComputer(identity) {
  const host = createCaptureHost(createSampleEngine(), THEME_PRESETS.aurora);
  let phones = [];
  const gate = createGate({
    host,
    identity: () => identity,
    phones: { read: () => phones, write: next => (phones = next) },
  });

  const sockets = new Map();
  const { connect, send, close } = NativeModules.WebSocketModule;
  connect.mockImplementation((_url, _protocols, _options, id) => {
    const report = (event, body) =>
      setImmediate(() => emit(`websocket${event}`, { id, ...body }));
    const socket = createWire({
      send: data => report('Message', { type: 'text', data }),
      close: code => report('Closed', { code, reason: '' }),
    });
    sockets.set(id, socket);
    report('Open', { protocol: '' });
    gate.accept(socket.wire, '192.168.1.50');
  });
  send.mockImplementation((text, id) => sockets.get(id).deliver(text));
  close.mockImplementation((code, _reason, id) =>
    sockets.get(id).wire.close(code),
  );

  return {
    gate,
    stop() {
      gate.disconnectAll();
      host.close();
    },
  };
}
