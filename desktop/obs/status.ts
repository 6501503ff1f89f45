import { compact, uniq } from 'es-toolkit';
import type { ClipLibrary } from '@/desktop/clips/library.type';
import { bufferFigures, type Demand } from '@/desktop/obs/buffer-figures';
import { diskProblem, replayProblem } from '@/desktop/obs/diagnosis';
import { warning, type Problem } from '@/desktop/obs/problems';
import type { Studio } from '@/desktop/obs/studio.service';
import type { EngineStatus } from '@/protocol/computer/engine.type';

/** All that the status and the checklist are made from. */
export interface Situation {
  studio: Studio | null;
  /** Why `studio` is null. */
  absence: Problem;
  demand: Demand;
  library: ClipLibrary;
}

function studioProblems(studio: Studio, isBufferShort: boolean): Problem[] {
  const facts = studio.facts();
  // The buffer's stop during a change of settings is nothing to act on.
  return studio.configuration.isChanging()
    ? []
    : compact([
        replayProblem(facts, studio.recording.isPaused()) ??
          (isBufferShort ? 'buffer-short' : null),
        diskProblem(facts),
      ]);
}

export function statusOf({
  studio,
  absence,
  demand,
  library,
}: Situation): EngineStatus {
  const facts = studio?.facts();
  const picker = studio?.displays.picker();
  const figures = bufferFigures(facts, demand, studio?.recording.isPaused());
  const isBufferShort = figures.maxExtendedSec < demand.quickSeconds;
  const problems: Problem[] = studio
    ? studioProblems(studio, isBufferShort)
    : [absence];
  if (!library.hasFfmpeg()) {
    problems.push('ffmpeg-missing');
  }
  return {
    ...figures,
    recording: studio?.recording.isActive() ?? false,
    recordingStartedAt: studio?.recording.startedAt() ?? null,
    micOn: studio?.mixer.isOn('mic') ?? false,
    systemAudioOn: studio?.mixer.isOn('system') ?? false,
    audioSources: studio?.mixer.sources() ?? [],
    displays: picker?.displays ?? [],
    activeDisplayIds: picker?.activeIds ?? [],
    profiles: facts?.profile.allNames.map(name => ({ id: name, name })) ?? [],
    activeProfileId: facts?.profile.name ?? null,
    sessionId: library.sessionId(),
    warnings: uniq(problems).map(warning),
  };
}
