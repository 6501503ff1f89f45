import { Refusal } from '@/protocol/computer/refusal';
import type { Warning } from '@/protocol/model.type';
import { BUFFER_OFF_WARNING } from '@/protocol/vocabulary';

const SET_UP = 'Click "Set up OBS" in ClipPerch on the computer.';
const SERVER_SETTINGS = 'In OBS, open Tools → WebSocket Server Settings';

/** What the player reads, whether as a warning, a refusal or a line of the checklist. */
const MESSAGES = {
  'obs-connecting': 'Connecting to OBS. Wait a moment.',
  'obs-missing': 'Install OBS Studio 28 or later on the computer, and open it.',
  'obs-closed': 'OBS is closed. Open it on the computer.',
  'obs-server-off': `OBS's WebSocket server is off. ${SERVER_SETTINGS} and enable it.`,
  'obs-password': `OBS refused its own saved password. ${SERVER_SETTINGS} and generate a new one.`,
  'obs-silent':
    "OBS isn't responding. Answer any message that it shows, or restart it.",
  'obs-slow': "OBS hasn't done that yet. Check OBS on the computer.",

  [BUFFER_OFF_WARNING]: 'The replay buffer is off. Start it to save replays.',
  'buffer-disabled': `This OBS profile has no replay buffer. ${SET_UP}`,
  'buffer-unsupported':
    'OBS has no replay buffer with lossless or custom FFmpeg recording. Choose another kind in its Settings → Output.',
  'buffer-short': `OBS keeps less than a whole Quick Replay. ${SET_UP}`,
  'too-long':
    "That many minutes would take over half of this computer's memory. Keep fewer, or lower the bit rate in OBS.",
  'buffer-stalled':
    'The replay buffer is getting no footage. Stop and start it in OBS, or restart OBS.',
  'buffer-stopped':
    'The replay buffer stopped during the save. Start it and try again.',
  'recording-paused':
    "Replays can't be saved while the recording is paused. Resume it in OBS, or stop it.",

  'folder-missing':
    "OBS's recording folder doesn't exist. Choose one in its Settings → Output.",
  'disk-low': 'The disk is nearly full. Free some space on the computer.',
  'disk-full': 'The disk is full. Free some space on the computer.',
  'ffmpeg-missing':
    "Install ffmpeg on the computer. Until then a replay is OBS's whole buffer, with no thumbnail or trimming.",

  'save-unfinished': 'OBS never finished the file. Check OBS on the computer.',
  'too-many-saves': 'Too many replays are waiting. Try again in a moment.',
  'already-recording': 'OBS is already recording.',
  'not-recording': "OBS isn't recording.",
  'already-stopping': 'OBS is already finishing the recording.',
  recording: 'Stop recording first.',
  streaming: 'Stop streaming first.',
  'virtual-camera': "Stop OBS's virtual camera first.",
  saving: 'A clip is still saving. Try again in a moment.',
  reconfiguring: 'OBS is changing its settings. Try again in a moment.',

  'no-mic': 'OBS has no microphone. Add one in its Settings → Audio.',
  'no-system': 'OBS has no desktop audio. Add it in its Settings → Audio.',
  'app-gone': 'That application is no longer playing sound.',
  'no-display': 'Choose a display that OBS can capture.',
  'one-display':
    'This OBS scene captures one display at a time. To show more, add a display capture for each in OBS.',
  'unknown-fix': 'There is no such fix.',
} as const;

export type Problem = keyof typeof MESSAGES;

export const warning = (code: Problem): Warning => ({
  code,
  message: MESSAGES[code],
});

export const refusal = (code: Problem) => new Refusal(code, MESSAGES[code]);

/** Throws for the first problem that applies. */
export function refuseOn(...problems: (Problem | false | null | undefined)[]) {
  const problem = problems.find(Boolean);
  if (problem) {
    throw refusal(problem);
  }
}
