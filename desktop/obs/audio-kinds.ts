import type { AudioSource } from '@/protocol/model.type';

type Kind = AudioSource['kind'];
type InputSettings = Record<string, unknown>;

const withOwnSound = (settings: InputSettings) =>
  settings.capture_audio ? 'app' : undefined;

/** OBS can't tell a webcam's microphone from a capture card's sound. */
const camera = (settings: InputSettings) =>
  settings.enable_audio === false ? undefined : 'mic';

const KINDS: Record<
  string,
  Kind | ((settings: InputSettings) => Kind | undefined)
> = {
  wasapi_input_capture: 'mic',
  wasapi_output_capture: 'system',
  wasapi_process_output_capture: 'app',
  dshow_input: camera,
  game_capture: withOwnSound,
  window_capture: withOwnSound,

  coreaudio_input_capture: 'mic',
  coreaudio_output_capture: 'system',
  av_capture_input: camera,
  'macos-avcapture': camera,
  'macos-avcapture-fast': camera,
  // For both, type 0 is the whole desktop.
  sck_audio_capture: ({ type }) => (type ? 'app' : 'system'),
  screen_capture: ({ type }) => (type ? 'app' : 'system'),

  pulse_input_capture: 'mic',
  pulse_output_capture: 'system',
  alsa_input_capture: 'mic',
  oss_input_capture: 'mic',
  // Inputs, despite their names.
  jack_output_capture: 'mic',
  sndio_output_capture: 'mic',
  pipewire_audio_input_capture: 'mic',
  pipewire_audio_output_capture: 'system',
  pipewire_audio_application_capture: 'app',
};

/** What an OBS input is to the mixer, if anything. */
export function audioKindOf(inputKind: string, settings: InputSettings) {
  const kind = KINDS[inputKind];
  return typeof kind === 'function' ? kind(settings) : kind;
}

export const mayHaveSound = (inputKind: string) => inputKind in KINDS;
