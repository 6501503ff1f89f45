import { answerInTime } from '@/desktop/answer-in-time';
import type { ClipCommands } from '@/desktop/clips/library.type';
import { folderProblem, replayProblem } from '@/desktop/obs/diagnosis';
import { refusal, refuseOn } from '@/desktop/obs/problems';
import type { Studio } from '@/desktop/obs/studio.service';
import type { EngineCommands } from '@/protocol/computer/engine.type';

/** The phone's commands that OBS carries out. `requireStudio` refuses while OBS is away. */
export function createObsCommands(
  requireStudio: () => Studio,
  quickSeconds: () => number,
): Omit<EngineCommands, keyof ClipCommands> {
  async function inTime(work: (studio: Studio) => Promise<unknown>) {
    const studio = requireStudio();
    refuseOn(studio.facts().isSilent && 'obs-silent');
    await answerInTime(
      () => work(studio),
      () => refusal('obs-slow'),
    );
  }

  return {
    'replay.save'({ seconds }, requestId) {
      const { configuration, facts, recording, replays } = requireStudio();
      refuseOn(
        configuration.isChanging() && 'reconfiguring',
        replayProblem(facts(), recording.isPaused()),
      );
      const kind = seconds === undefined ? 'quick' : 'extended';
      replays.save({ requestId, kind }, seconds ?? quickSeconds());
    },
    'record.start': () =>
      inTime(async ({ configuration, facts, recording, refresh }) => {
        await refresh();
        refuseOn(
          configuration.isChanging() && 'reconfiguring',
          folderProblem(facts()),
        );
        await recording.start();
      }),
    'record.stop': (_, requestId) =>
      inTime(({ recording }) => recording.stop(requestId)),
    'audio.set': ({ sourceId, ...change }) =>
      inTime(({ mixer }) => mixer.set(sourceId, change)),
    'audio.mic': ({ on }) =>
      inTime(({ mixer }) => mixer.switchMaster('mic', on)),
    'audio.system': ({ on }) =>
      inTime(({ mixer }) => mixer.switchMaster('system', on)),
    'display.set': ({ ids }) => inTime(({ displays }) => displays.choose(ids)),
    'profile.apply': ({ id }) =>
      inTime(({ configuration }) => configuration.applyProfile(id)),
    'buffer.start': () =>
      inTime(({ configuration }) => configuration.startBuffer()),
  };
}
