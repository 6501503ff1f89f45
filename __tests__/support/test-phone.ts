// A phone without a screen: a real encrypted client for tests of the computer's end.
import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';
import { newSecret } from '@/protocol/secure/secrets';
import { createSecureTransport } from '@/protocol/secure/secure-transport';
import { createSocketTransport } from '@/src/service/socket.service';

globalThis.WebSocket ??= WebSocket;

/** Shakes hands and nothing more: for pairing without a token, for auth with one. */
export async function openTestPhone({ port, token, host = '127.0.0.1' }) {
  const transport = createSecureTransport(
    createSocketTransport({ host, port }),
    token,
  );
  const messages = [];
  const waiters = new Set();
  let status;
  let clips = [];
  let isClosed = false;

  function track({ type, payload }) {
    if (type === 'status') {
      status = payload;
    } else if (type === 'clips') {
      clips = payload.list.filter(clip => clip.state === 'saved');
    } else if (type === 'clip.removed') {
      clips = clips.filter(clip => clip.id !== payload.id);
    } else if (type === 'clip.saved') {
      clips = clips.some(clip => clip.id === payload.clip.id)
        ? clips.map(clip => (clip.id === payload.clip.id ? payload.clip : clip))
        : [payload.clip, ...clips];
    }
  }

  transport.onMessage(text => {
    const message = JSON.parse(text);
    messages.push(message);
    track(message);
    waiters.forEach(waiter => waiter.offer(message));
  });
  const closed = new Promise(resolve =>
    transport.onClose(() => {
      isClosed = true;
      waiters.forEach(waiter => waiter.fail());
      resolve();
    }),
  );

  const upcoming = matches =>
    new Promise((resolve, reject) => {
      const error = new Error('The link closed while a message was awaited');
      const waiter = {
        fail: () => reject(error),
        offer(message) {
          if (matches(message)) {
            waiters.delete(waiter);
            resolve(message);
          }
        },
      };
      return isClosed ? waiter.fail() : waiters.add(waiter);
    });
  const message = async matches =>
    messages.findLast(matches) ?? upcoming(matches);

  function send(type, payload = {}, id = randomUUID()) {
    transport.send(JSON.stringify({ id, type, payload }));
    return id;
  }

  async function request(type, payload, requestId) {
    const id = send(type, payload, requestId);
    const ack = await upcoming(reply => reply.id === id);
    return { id, ...ack.payload };
  }

  await transport.connect();
  return {
    token,
    transport,
    messages,
    closed,
    send,
    request,
    /** The newest message that matches, or else the next. */
    message,
    status: () => status,
    clips: () => clips,
    next: async (type, predicate = () => true) =>
      (await upcoming(event => event.type === type && predicate(event.payload)))
        .payload,
    outcome: id =>
      message(
        ({ type, payload }) =>
          ['clip.saved', 'clip.failed'].includes(type) &&
          payload.requestId === id,
      ),
    async frames(payload) {
      const ack = await request('clip.frames', payload);
      if (!ack.ok) {
        throw new Error(ack.message);
      }
      const answer = await message(
        event =>
          event.type === 'clip.frames' && event.payload.requestId === ack.id,
      );
      return answer.payload.frames;
    },
    close: () => transport.close(),
  };
}

export async function connectTestPhone(address) {
  const phone = await openTestPhone(address);
  phone.send('auth', { token: address.token });
  await phone.message(({ type }) => type === 'clips');
  return phone;
}

/** Asks to pair, and gives the code that the phone works out for itself, if it gets that far. */
export async function requestPairing({
  deviceName = 'Test phone',
  ...address
}) {
  const phone = await openTestPhone(address);
  const nonce = newSecret();
  phone.send('pair.request', { deviceName, nonce });
  const { payload } = await phone.message(({ type }) =>
    type.startsWith('pair.'),
  );
  return {
    ...phone,
    code: payload.nonce && phone.transport.codeFor(nonce, payload.nonce),
    result: async () =>
      (await phone.message(({ type }) => type === 'pair.result')).payload,
  };
}

export async function pairTestPhone({ approve, ...request }) {
  const phone = await requestPairing(request);
  if (phone.code) {
    await approve?.(phone.code);
  }
  const { allowed, token, reason } = await phone.result();
  if (!allowed) {
    throw new Error(reason ?? 'Pairing declined');
  }
  await phone.message(({ type }) => type === 'clips');
  return { ...phone, token };
}
