import { asyncNoop } from 'es-toolkit';
import type { CaptureSettings, DesktopEngine } from '@/desktop/companion.type';
import type { createScriptedEngine } from '@/dev/simulator/script';

/** Stands where the companion's OBS engine would. */
export function createSampleDesktopEngine(
  { engine, script }: ReturnType<typeof createScriptedEngine>,
  settings?: CaptureSettings,
): DesktopEngine {
  const apply = ({ quickSeconds, keptMinutes }: CaptureSettings) =>
    script.setStatus({
      bufferLengthSec: quickSeconds,
      maxExtendedSec: keptMinutes * 60,
    });
  if (settings) {
    apply(settings);
  }
  return {
    ...engine,
    applySettings: async next => apply(next),
    fix: asyncNoop,
    close: asyncNoop,
    checklist: () => [
      {
        id: 'sample',
        state: 'ok',
        title: 'Sample footage stands in for OBS',
        detail: 'Run "npm run dev:obs" to capture with OBS Studio.',
      },
    ],
  };
}
