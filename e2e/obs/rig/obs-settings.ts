import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { merge } from 'es-toolkit';
import { MONITORS, type Desk } from './desk';

type Sections = Record<string, Record<string, string | number | boolean>>;

export interface ObsOptions {
  bitrateKbps?: number;
  bufferSeconds?: number;
  format?: 'mkv' | 'mp4';
  /** Keyframes 250 frames apart, as OBS has them, instead of every second. */
  defaultKeyframes?: boolean;
  /** One profile with OBS's own output settings: no replay buffer, 20 s, MKV. */
  stock?: boolean;
  /** False leaves the replay buffer stopped, as it is when OBS opens. */
  startBuffer?: boolean;
  /** Lets `holdSaves` stop a save part of the way through. */
  slowDisk?: boolean;
  /** Further basic.ini values for the first profile, by section. */
  profile?: Sections;
}

interface Place {
  configDir: string;
  videoDir: string;
  port: number;
  password: string;
}

// OBS neither quotes nor escapes values as the `ini` package would.
const toIni = (sections: Sections) =>
  Object.entries(sections)
    .flatMap(([name, values]) => [
      `[${name}]`,
      ...Object.entries(values).map(([key, value]) => `${key}=${value}`),
      '',
    ])
    .join('\n');

function outputSettings({
  bitrateKbps = 1000,
  bufferSeconds = 330,
  format = 'mkv',
  defaultKeyframes,
}: ObsOptions) {
  return {
    RecFormat: format,
    RecFormat2: format,
    Preset: 'ultrafast',
    VBitrate: bitrateKbps,
    RecRB: true,
    RecRBTime: bufferSeconds,
    ...(!defaultKeyframes && { UseAdvanced: true, x264Settings: 'keyint=30' }),
  };
}

const source = (name: string, id: string, settings: object) => ({
  name,
  id,
  settings,
  mixers: 63,
});

const SCENES = {
  name: 'Scenes',
  current_scene: 'Game',
  current_program_scene: 'Game',
  scene_order: [{ name: 'Game' }],
  DesktopAudioDevice1: source('Desktop Audio', 'pulse_output_capture', {
    device_id: 'system.monitor',
  }),
  AuxAudioDevice1: source('Mic/Aux', 'pulse_input_capture', {
    device_id: 'mic.monitor',
  }),
  sources: [
    source('Screen', 'xshm_input', {
      screen: MONITORS.left,
      show_cursor: false,
    }),
    source('Headset', 'pulse_input_capture', { device_id: 'headset.monitor' }),
    source('Game', 'scene', {
      id_counter: 2,
      items: ['Screen', 'Headset'].map((name, index) => ({
        name,
        id: index + 1,
        visible: true,
        scale: { x: 1, y: 1 },
      })),
    }),
  ],
};

export function writeObsSettings(
  { width, height }: Desk,
  { configDir, videoDir, port, password }: Place,
  options: ObsOptions,
) {
  const write = (name: string, text: string) => {
    const file = path.join(configDir, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, text);
  };
  const writeProfile = (name: string, scale: number, extra: Sections = {}) => {
    const sections: Sections = {
      General: { Name: name },
      Video: {
        BaseCX: width,
        BaseCY: height,
        OutputCX: width * scale,
        OutputCY: height * scale,
        FPSCommon: 30,
      },
      SimpleOutput: {
        FilePath: videoDir,
        ...(!options.stock && outputSettings(options)),
      },
      AdvOut: { RecFilePath: videoDir },
    };
    write(`basic/profiles/${name}/basic.ini`, toIni(merge(sections, extra)));
  };

  write(
    'global.ini',
    toIni({
      General: {
        FirstRun: true,
        LastVersion: 29 * 2 ** 24,
        ConfirmOnExit: false,
        WarnedAboutReplayBufferPausing: true,
      },
      Basic: {
        Profile: 'Gaming',
        ProfileDir: 'Gaming',
        SceneCollection: SCENES.name,
        SceneCollectionFile: SCENES.name,
      },
      BasicWindow: { PreviewEnabled: false, SysTrayEnabled: false },
      OBSWebSocket: {
        FirstLoad: false,
        ServerEnabled: true,
        ServerPort: port,
        AuthRequired: true,
        ServerPassword: password,
      },
    }),
  );
  write(`basic/scenes/${SCENES.name}.json`, JSON.stringify(SCENES));
  writeProfile('Gaming', 1, options.profile);
  if (!options.stock) {
    writeProfile('Small', 0.5);
  }
}
