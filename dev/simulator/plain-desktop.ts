// A desktop with none of ClipPerch's additions: in clear, and with the base messages only.
import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';
import { LOOPBACK } from '@/desktop/network/addresses';
import { wireSocket } from '@/desktop/network/socket-wire';
import { createApprover } from '@/dev/simulator/approver';
import { startFlakyNetwork } from '@/dev/simulator/flaky-network';
import {
  createScriptedEngine,
  type SimulatorOptions,
} from '@/dev/simulator/script';
import { createCaptureHost } from '@/protocol/computer/host.service';
import { encodeEvent } from '@/protocol/envelope';
import type { ComputerEvent, Envelope } from '@/protocol/message.type';
import { createSignal } from '@/protocol/signal';
import type { Wire } from '@/protocol/transport.type';
import { DEFAULT_THEME, PROTOCOL_VERSION } from '@/protocol/vocabulary';

const ADDED_FIELDS = ['features', 'sessionId', 'now', 'warnings', 'requestId'];

interface PlainOptions extends SimulatorOptions {
  id?: string;
  ver?: string;
  /** False leaves `audioSources` out of `status` too. */
  audioSources?: boolean;
  clockSkewMs?: number;
}

export async function startPlainDesktop(options: PlainOptions = {}) {
  const {
    id = randomUUID(),
    name = 'Plain PC',
    ver = PROTOCOL_VERSION,
    clockSkewMs = 0,
  } = options;
  const { engine, script } = createScriptedEngine(options);
  const host = createCaptureHost(engine, options.theme ?? DEFAULT_THEME);
  const omitted =
    options.audioSources === false
      ? [...ADDED_FIELDS, 'audioSources']
      : ADDED_FIELDS;
  const tokens = new Set<unknown>();
  const prompts = createSignal();
  let prompt: { id: string; code: string; wire: Wire } | null = null;

  function withoutAdditions(text: string): string {
    let event = JSON.parse(text) as ComputerEvent;
    if (event.type === 'clips' || event.type === 'clip.removed') {
      event = { type: 'clips', payload: { list: [...engine.clips()] } };
    } else if (event.type === 'clip.saving' || event.type === 'clip.failed') {
      delete event.payload.kind;
    } else if (event.type === 'status' && event.payload.recordingStartedAt) {
      event.payload.recordingStartedAt = new Date(
        Date.parse(event.payload.recordingStartedAt) + clockSkewMs,
      ).toISOString();
    }
    return JSON.stringify(event, (key, value) =>
      omitted.includes(key) ? undefined : value,
    );
  }

  const letIn = (wire: Wire) =>
    host.attach({ ...wire, send: text => wire.send(withoutAdditions(text)) });

  function issueToken() {
    const token = randomUUID();
    tokens.add(token);
    return token;
  }

  function greet(wire: Wire, { type, payload }: Envelope) {
    if (type === 'pair.request') {
      prompt = {
        id: randomUUID(),
        code: String(randomInt(1e6)).padStart(6, '0'),
        wire,
      };
      wire.onClose(() => (prompt = prompt?.wire === wire ? null : prompt));
      wire.send(encodeEvent('pair.code', { code: prompt.code }));
      prompts.emit();
    } else if (type === 'auth' && tokens.has(payload.token)) {
      letIn(wire);
    } else if (type === 'auth') {
      wire.send(encodeEvent('auth.denied', {}));
    }
  }

  function answer(promptId: string, allowed: boolean) {
    if (prompt?.id !== promptId) {
      return false;
    }
    const { wire } = prompt;
    prompt = null;
    wire.send(
      encodeEvent('pair.result', {
        allowed,
        token: allowed ? issueToken() : undefined,
      }),
    );
    if (allowed) {
      letIn(wire);
    }
    return true;
  }

  const server = new WebSocketServer({ host: LOOPBACK, port: 0 });
  server.on('connection', socket => {
    const wire = wireSocket(socket);
    wire.onMessage(text => greet(wire, JSON.parse(text)));
  });
  await once(server, 'listening');
  const network = await startFlakyNetwork(
    (server.address() as AddressInfo).port,
    { id, name, ver },
  );

  function send(frame: object | string | Buffer) {
    const data =
      typeof frame === 'string' || Buffer.isBuffer(frame)
        ? frame
        : JSON.stringify(frame);
    server.clients.forEach(socket => socket.send(data));
  }

  return {
    ...script,
    ...network,
    ...createApprover(
      { prompt: () => prompt, answer, onChange: prompts.subscribe },
      options.autoApprove,
    ),
    setTheme: host.setTheme,
    issueToken,
    send,
    async stop() {
      await network.shutDown();
      host.close();
      server.close();
    },
  };
}
