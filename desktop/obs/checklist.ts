import { compact } from 'es-toolkit';
import type { ChecklistItem } from '@/desktop/companion.type';
import {
  bufferFigures,
  limitsFor,
  type Demand,
} from '@/desktop/obs/buffer-figures';
import { KEYFRAME_GAP_SEC } from '@/desktop/obs/configuration.service';
import { diskProblem, replayProblem } from '@/desktop/obs/diagnosis';
import { warning, type Problem } from '@/desktop/obs/problems';
import type { Situation } from '@/desktop/obs/status';
import type { Studio } from '@/desktop/obs/studio.service';
import type { AudioSource } from '@/protocol/model.type';
import { BUFFER_OFF_WARNING } from '@/protocol/vocabulary';

export type FixId = 'set-up' | 'start-buffer' | 'create-folder' | 'keyframes';
type Finding = Pick<ChecklistItem, 'state' | 'detail'> & {
  fix?: { id: FixId; label: string };
};
type ByPlatform = Partial<Record<NodeJS.Platform, string>>;

const SET_UP = { id: 'set-up', label: 'Set up OBS' } as const;

const ON_THIS_PAGE: Partial<Record<Problem, Partial<Finding>>> = {
  'buffer-disabled': {
    detail: 'Switched off in this OBS profile.',
    fix: SET_UP,
  },
  [BUFFER_OFF_WARNING]: {
    fix: { id: 'start-buffer', label: 'Start replay buffer' },
  },
  'folder-missing': { fix: { id: 'create-folder', label: 'Create folder' } },
};

const FFMPEG_COMMANDS: ByPlatform = {
  win32: 'winget install Gyan.FFmpeg',
  darwin: 'brew install ffmpeg',
};

const APP_AUDIO_ADVICE: ByPlatform = {
  win32:
    'To mix a game or a chat on its own, add an "Application Audio Capture" source for it in OBS.',
  darwin:
    'To mix a game or a chat on its own, add a "macOS Audio Capture" source for it in OBS 30 or later.',
};

const fine = (detail: string): Finding => ({ state: 'ok', detail });
const advice = (detail: string): Finding => ({ state: 'advice', detail });
const faulty = (problem: Problem): Finding => ({
  state: 'problem',
  detail: warning(problem).message,
  ...ON_THIS_PAGE[problem],
});

const spoken = (seconds: number) =>
  seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min`;

function checkBuffer(studio: Studio): Finding {
  const facts = studio.facts();
  const problem = replayProblem(facts, studio.recording.isPaused());
  if (problem && problem === diskProblem(facts)) {
    return {
      state: 'problem',
      detail: "Can't start until OBS can write to its recording folder.",
    };
  }
  return problem ? faulty(problem) : fine('Running.');
}

function checkLength(studio: Studio, demand: Demand): Finding {
  const facts = studio.facts();
  const { maxExtendedSec } = bufferFigures(facts, demand);
  if (maxExtendedSec >= demand.keptMinutes * 60) {
    return fine(`OBS keeps the last ${spoken(maxExtendedSec)}.`);
  }
  const shortfall = `OBS is sure to keep only ${spoken(maxExtendedSec)} of the ${demand.keptMinutes} min wanted.`;
  const { seconds, megabytes } = limitsFor(facts.profile, demand);
  const { buffer } = facts;
  return buffer &&
    buffer.maxSeconds >= seconds &&
    buffer.maxMegabytes >= megabytes
    ? advice(
        `${shortfall} More would take over half of this computer's memory: keep fewer minutes, or lower the quality in OBS.`,
      )
    : { state: 'problem', detail: shortfall, fix: SET_UP };
}

function checkKeyframes(studio: Studio): Finding | null {
  const { canSetKeyframes, keyframeGapSec } = studio.facts().profile;
  if (keyframeGapSec <= KEYFRAME_GAP_SEC) {
    return null;
  }
  const cause = `Beside the replay buffer, a recording begins at the next keyframe, by default up to ${keyframeGapSec} s late.`;
  return canSetKeyframes
    ? {
        ...advice(cause),
        fix: { id: 'keyframes', label: `Shorten to ${KEYFRAME_GAP_SEC} s` },
      }
    : advice(
        `${cause} Advanced mode in OBS's Settings → Output lets you set the keyframe interval to ${KEYFRAME_GAP_SEC} s.`,
      );
}

function checkDisplays(studio: Studio): Finding {
  const { displays, listsMonitors } = studio.displays.picker();
  if (listsMonitors || displays.length > 1) {
    return fine(displays.map(({ name }) => name).join(', '));
  }
  return advice(
    displays.length === 0
      ? 'To choose a display from the phone, add a display capture to this OBS scene.'
      : 'On this system only OBS itself can point a capture at another display. Add one capture for each display, and the phone switches between them.',
  );
}

function checkSound(studio: Studio, kind: AudioSource['kind']): Finding {
  const sources = studio.mixer.sources().filter(each => each.kind === kind);
  if (kind === 'app' && studio.mixer.hasPulse()) {
    return fine(
      'Applications appear while they play. Their volume also changes what you hear.',
    );
  }
  if (sources.length > 0) {
    return fine(sources.map(({ name }) => name).join(', '));
  }
  return advice(
    kind === 'app'
      ? (APP_AUDIO_ADVICE[process.platform] ??
          'To mix applications, run PulseAudio or PipeWire and install pactl (pulseaudio-utils).')
      : warning(`no-${kind}`).message,
  );
}

function checkFolder(studio: Studio): Finding {
  const facts = studio.facts();
  const problem = diskProblem(facts);
  const free = `${Math.floor(facts.freeDiskMB / 1024)} GB free`;
  return problem ? faulty(problem) : fine(`${facts.profile.folder} (${free})`);
}

function checkObs({ studio, absence }: Situation): Finding {
  if (!studio) {
    return faulty(absence);
  }
  return studio.facts().isSilent
    ? faulty('obs-silent')
    : fine(`Connected to version ${studio.version}.`);
}

function checkFfmpeg({ library }: Situation): Finding {
  const command =
    FFMPEG_COMMANDS[process.platform] ?? 'sudo apt install ffmpeg';
  const { message } = warning('ffmpeg-missing');
  return library.hasFfmpeg()
    ? fine('Installed.')
    : { state: 'problem', detail: `${message} For example: ${command}` };
}

export function checklistOf(situation: Situation): ChecklistItem[] {
  const { studio, demand } = situation;
  const buffering = studio?.facts().hasBuffer && studio;
  const item = (id: string, title: string, finding?: Finding | false | null) =>
    finding && { id, title, ...finding };
  return compact([
    item('obs', 'OBS Studio', checkObs(situation)),
    item('buffer', 'Replay buffer', studio && checkBuffer(studio)),
    item(
      'length',
      'Buffer length',
      buffering && checkLength(buffering, demand),
    ),
    item('folder', 'Recording folder', studio && checkFolder(studio)),
    item('ffmpeg', 'ffmpeg', checkFfmpeg(situation)),
    item('keyframes', 'Keyframes', buffering && checkKeyframes(buffering)),
    item('displays', 'Displays', studio && checkDisplays(studio)),
    item('mic', 'Microphone', studio && checkSound(studio, 'mic')),
    item('system', 'System audio', studio && checkSound(studio, 'system')),
    item('apps', 'Application audio', studio && checkSound(studio, 'app')),
  ]);
}
