import { createCaptureHost } from '@/protocol/computer/host.service';
import { DEFAULT_THEME } from '@/protocol/vocabulary';
import type { DemoComputer } from '@/src/types/platform.type';
import { createMemoryTransport } from '@/dev/demo/memory-transport';
import { createSampleEngine } from '@/dev/demo/sample-engine';

/** The computer behind "Try without a computer". It lives in the phone's memory. */
export function startDemoComputer(): DemoComputer {
  const host = createCaptureHost(createSampleEngine(), DEFAULT_THEME);
  return {
    name: 'Demo PC',
    createTransport: () => createMemoryTransport(host.attach),
    setTheme: host.setTheme,
    stop: host.close,
  };
}
