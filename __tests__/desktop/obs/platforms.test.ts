// Windows, macOS and Wayland, against answers written from OBS's source code.
import { audioKindOf } from '@/desktop/obs/audio-kinds';
import { watchDisplays } from '@/desktop/obs/displays.service';
import { parseStreams } from '@/desktop/obs/pulse-streams';

async function displaysOf(inputKind, answers = {}) {
  const item = {
    inputKind,
    sourceName: 'Capture',
    sceneItemId: 1,
    sceneItemEnabled: true,
    sceneItemTransform: { sourceWidth: 3024, sourceHeight: 1964 },
  };
  const known = {
    GetCurrentProgramScene: { currentProgramSceneName: 'Game' },
    GetSceneItemList: { sceneItems: [item] },
    ...answers,
  };
  const asked = {};
  async function call(type, data) {
    asked[type] = data;
    return known[type];
  }
  return { asked, displays: await watchDisplays({ call, on() {} }) };
}

test('on Windows, monitors are named, sized and chosen by device id', async () => {
  const { asked, displays } = await displaysOf('monitor_capture', {
    GetInputDefaultSettings: { defaultInputSettings: { monitor_id: 'DUMMY' } },
    GetInputSettings: { inputSettings: {} },
    GetSceneItemTransform: {
      sceneItemTransform: { boundsType: 'OBS_BOUNDS_STRETCH' },
    },
    GetInputPropertiesListPropertyItems: {
      propertyItems: [
        {
          itemName: '[Select a display]',
          itemValue: 'DUMMY',
          itemEnabled: false,
        },
        {
          itemName: 'VG27 2: 2560x1440 @ -2560,0 (Primary Monitor)',
          itemValue: 'DISPLAY#1',
          itemEnabled: true,
        },
      ],
    },
  });
  const { displays: listed, activeIds } = displays.picker();
  expect(listed).toMatchObject([{ name: 'VG27 2', width: 2560, height: 1440 }]);
  expect(activeIds).toEqual([]);

  await displays.choose([listed[0].id]);
  expect(asked).not.toHaveProperty('SetSceneItemTransform');
  expect(asked.SetInputSettings.inputSettings).toEqual({
    monitor_id: 'DISPLAY#1',
  });
});

test.each(['screen_capture', 'pipewire-screen-capture-source'])(
  '%s is never asked for its list of displays',
  async inputKind => {
    const { asked, displays } = await displaysOf(inputKind);
    expect(displays.picker().displays).toMatchObject([
      { name: 'Capture', width: 3024 },
    ]);
    expect(asked).not.toHaveProperty('GetInputPropertiesListPropertyItems');
  },
);

test.each([
  ['wasapi_process_output_capture', {}, 'app'],
  ['game_capture', { capture_audio: true }, 'app'],
  ['game_capture', {}, undefined],
  ['dshow_input', {}, 'mic'],
  ['macos-avcapture', {}, 'mic'],
  ['macos-avcapture', { enable_audio: false }, undefined],
  ['sck_audio_capture', {}, 'system'],
  ['sck_audio_capture', { type: 1 }, 'app'],
])('%s with %j is %s to the mixer', (inputKind, settings, kind) => {
  expect(audioKindOf(inputKind, settings)).toBe(kind);
});

test("OBS's own monitoring is not an application", () => {
  const stream = (index, name) =>
    `Sink Input #${index}\n\tMute: yes\n\tVolume: front-left: 52016 /  79% / -6.02 dB\n\tProperties:\n\t\tapplication.name = "${name}"\n\t\tapplication.process.binary = "${name}"\n`;
  expect(parseStreams(stream(7, 'obs') + stream(81, 'game'))).toEqual([
    { index: '81', appName: 'game', volume: 50, muted: true },
  ]);
});
