// What only OBS 30.2 and later do, against a server written from their source code.
import { once } from 'node:events';
import { WebSocketServer } from 'ws';
import { afterTest, eventually, sleep } from '@/__tests__/support/cleanup';
import { connect } from '@/desktop/obs/connection.service';
import { watchOutputs } from '@/desktop/obs/outputs.service';
import { reloadProfile } from '@/desktop/obs/profile-reload.service';
import { watchRecording } from '@/desktop/obs/recording.service';

async function connectTo(answer) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  const send = (op, d) =>
    server.clients.forEach(client => client.send(JSON.stringify({ op, d })));
  server.on('connection', socket => {
    send(0, { rpcVersion: 1 });
    socket.on('message', text => {
      const { op, d } = JSON.parse(text);
      return op === 1
        ? send(2, {})
        : send(7, {
            ...d,
            requestStatus: { result: true },
            responseData: answer(d.requestType, d.requestData) ?? {},
          });
    });
  });
  await once(server, 'listening');
  const obs = await connect({ port: server.address().port });
  afterTest(() => server.close());
  afterTest(obs.close);
  return {
    obs,
    emit: (eventType, eventData) => send(5, { eventType, eventData }),
  };
}

test('OBS 31 is asked nothing during a swap, and removes the detour only after leaving it', async () => {
  const state = { currentProfileName: 'Gaming', profiles: ['Gaming'] };
  const askedInSwap = [];
  let isSwapping = false;
  let activeAtRemoval;
  const answers = {
    GetVersion: () => ({ obsVersion: '31.0.0' }),
    GetProfileList: () => state,
    SetCurrentProfile({ profileName }) {
      state.currentProfileName = profileName;
      emit('CurrentProfileChanged', { profileName });
    },
    async CreateProfile({ profileName }) {
      isSwapping = true;
      state.profiles.push(profileName);
      emit('ProfileListChanged', state);
      await sleep(150);
      isSwapping = false;
      answers.SetCurrentProfile({ profileName });
    },
    RemoveProfile() {
      activeAtRemoval = state.currentProfileName;
      state.profiles.pop();
      emit('ProfileListChanged', state);
    },
  };
  const { obs, emit } = await connectTo((type, data) => {
    if (isSwapping) {
      askedInSwap.push(type);
    }
    return answers[type]?.(data);
  });
  const outputs = await watchOutputs(obs);
  obs.on('ProfileListChanged', outputs.poll);

  await reloadProfile(obs, outputs.facts().profile);

  expect(askedInSwap).toEqual([]);
  expect(activeAtRemoval).toBe('Gaming');
  expect(state.profiles).toEqual(['Gaming']);
});

test('each part of a split recording is listed once', async () => {
  const { obs, emit } = await connectTo(() => {});
  const adopted = [];
  const library = { begin: () => ({ adopt: file => adopted.push(file) }) };
  await watchRecording(obs, { library, openRecording: {} });

  const outputPath = 'first.mkv';
  emit('RecordStateChanged', {
    outputState: 'OBS_WEBSOCKET_OUTPUT_STARTED',
    outputPath,
  });
  emit('RecordFileChanged', { newOutputPath: 'second.mkv' });
  emit('RecordStateChanged', {
    outputState: 'OBS_WEBSOCKET_OUTPUT_STOPPED',
    outputPath,
  });

  await eventually(() => expect(adopted).toEqual(['first.mkv', 'second.mkv']));
});
