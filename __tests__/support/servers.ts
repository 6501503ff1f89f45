// Small servers on loopback, stopped after each test.
import { once } from 'node:events';
import { WebSocket, WebSocketServer } from 'ws';
import { afterTest } from '@/__tests__/support/cleanup';
import { pairTestPhone } from '@/__tests__/support/test-phone';
import { createSampleEngine } from '@/dev/demo/sample-engine';
import { createSampleState } from '@/dev/demo/sample-state';
import { createGate } from '@/protocol/computer/gate.service';
import { createCaptureHost } from '@/protocol/computer/host.service';
import { DEFAULT_THEME } from '@/protocol/vocabulary';
import { createWire } from '@/protocol/wire';

export async function startServer(onSocket, options = {}) {
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port: 0,
    ...options,
  });
  const frames = [];
  let accepted = 0;
  server.on('connection', (socket, request) => {
    accepted += 1;
    socket.on('error', () => socket.terminate());
    socket.on('message', data => frames.push(String(data)));
    onSocket?.(socket, request);
  });
  await once(server, 'listening');
  const drop = () => server.clients.forEach(socket => socket.terminate());
  function stop() {
    drop();
    server.close();
  }
  afterTest(stop);
  return {
    port: server.address().port,
    frames,
    sockets: server.clients,
    accepted: () => accepted,
    drop,
    stop,
  };
}

/** The real gate and host over the sample engine. */
export async function startGate({
  id = 'computer-1',
  name = 'Study PC',
  store = { phones: [] },
  ...options
} = {}) {
  const engine = createSampleEngine({ state: createSampleState(600) });
  const carriedOut = [];
  const commands = Object.fromEntries(
    Object.entries(engine.commands).map(([type, run]) => [
      type,
      (payload, requestId) => {
        carriedOut.push(type);
        return run(payload, requestId);
      },
    ]),
  );
  const host = createCaptureHost({ ...engine, commands }, DEFAULT_THEME);
  const phones = {
    read: () => store.phones,
    write(next) {
      store.phones = next;
    },
  };
  const gate = createGate({ host, identity: () => ({ id, name }), phones });
  const server = await startServer((socket, request) => {
    const { wire, deliver } = createWire({
      send: text => socket.send(text),
      close: code => socket.close(code),
    });
    socket.on('message', data => deliver(String(data)));
    socket.on('close', () => wire.close());
    gate.accept(wire, request.socket.remoteAddress);
  }, options);
  afterTest(() => {
    gate.disconnectAll();
    host.close();
  });

  const allow = () => gate.answer(gate.prompt().id, true);
  return {
    ...server,
    id,
    gate,
    host,
    engine,
    commands,
    phones,
    store,
    carriedOut,
    allow,
    pair: (port = server.port) => pairTestPhone({ port, approve: allow }),
    announcement: {
      instance: name,
      hosts: [options.host ?? '127.0.0.1'],
      port: server.port,
      txt: { id, name, ver: '2.2.0', sec: '1' },
    },
  };
}

/** Stands between phone and computer. `up` and `down` map a frame to the frames passed on. */
export async function startRelay(targetPort) {
  const relay = { up: frame => [frame], down: frame => [frame], recording: [] };
  const server = await startServer(phone => {
    const computer = new WebSocket(`ws://127.0.0.1:${targetPort}`);
    const opened = once(computer, 'open').catch(() => phone.terminate());
    const pipe = (from, to, direction) => {
      from.on('message', async data => {
        await opened;
        relay.recording.push({ direction, frame: String(data) });
        relay[direction](String(data)).forEach(frame => to.send(frame));
      });
      from.on('close', () => opened.then(() => to.close()));
    };
    computer.on('error', () => phone.terminate());
    pipe(phone, computer, 'up');
    pipe(computer, phone, 'down');
  });
  return Object.assign(relay, server);
}

/** A bare socket that keeps what it hears and how it was closed. */
export async function openRawSocket(port) {
  const socket = new WebSocket(`ws://127.0.0.1:${port}`);
  const heard = [];
  socket.on('message', data => heard.push(JSON.parse(String(data))));
  const closeCode = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');
  afterTest(() => socket.terminate());
  return {
    heard,
    closeCode,
    send: frame =>
      socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame)),
  };
}
