import { once } from 'node:events';
import path from 'node:path';
import { WebSocket } from 'ws';
import {
  connectTestPhone,
  pairTestPhone,
} from '@/__tests__/support/test-phone';
import type { PageActionMap, PageState } from '@/desktop/page.type';
import { freePort, type Obs } from './obs';
import { eventually, launch } from './processes';

const BUILD_DIR = path.resolve(
  process.env.CLIPPERCH_DESKTOP_DIR ?? 'build/desktop',
);

/** The built companion, as a process of its own. It is told nothing about OBS. */
export async function startBuiltCompanion(obs: Obs) {
  const [port, pagePort] = await Promise.all([freePort(), freePort()]);
  const pageUrl = `http://127.0.0.1:${pagePort}`;
  let program: ReturnType<typeof launch>;

  async function pageState(): Promise<PageState> {
    const { body } = await fetch(`${pageUrl}/api/events`);
    let text = '';
    for await (const piece of body.pipeThrough(new TextDecoderStream())) {
      text += piece;
      const data = /^data: (.*)\n/m.exec(text)?.[1];
      if (data) {
        return JSON.parse(data);
      }
    }
    throw new Error('The settings page sent no state.');
  }

  /** Does what a control on the settings page does. Gives the refusal's message, or null. */
  async function act<Name extends keyof PageActionMap>(
    name: Name,
    fields: PageActionMap[Name],
  ) {
    const response = await fetch(`${pageUrl}/api/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Origin: pageUrl },
      body: JSON.stringify(fields),
    });
    return response.ok ? null : ((await response.json()).message as string);
  }

  async function pastFirstAttempt(phone) {
    await eventually('the companion to look for OBS', () =>
      phone.status().warnings.every(({ code }) => code !== 'obs-connecting'),
    );
    return phone;
  }

  async function approve() {
    const { id } = await eventually(
      'the pairing prompt',
      async () => (await pageState()).prompt,
    );
    await act('answer', { id, allowed: true });
  }

  const companion = {
    port,
    pageUrl,
    pageState,
    act,
    program: () => program,
    pair: (deviceName?: string) =>
      pairTestPhone({ port, deviceName, approve }).then(pastFirstAttempt),
    connect: (token: string) =>
      connectTestPhone({ port, token }).then(pastFirstAttempt),
    /** Makes the browser entry's discovery announce this computer. */
    async query() {
      const socket = new WebSocket(`ws://127.0.0.1:${port}`);
      await once(socket, 'open');
      socket.send(JSON.stringify({ id: '1', type: 'info', payload: {} }));
      const [answer] = await once(socket, 'message');
      socket.close();
      const record = JSON.parse(answer).payload;
      return String(
        new URLSearchParams({ computer: `127.0.0.1:${port}`, ...record }),
      );
    },
    /** Starts the process, also after `kill`. */
    async open() {
      program = launch(
        process.execPath,
        [
          path.join(BUILD_DIR, 'main.mjs'),
          `--port=${port}`,
          `--page-port=${pagePort}`,
        ],
        // The first run opens a browser: `true` is one that does nothing.
        { ...obs.env, BROWSER: 'true' },
      );
      await eventually('the companion to start', () => {
        if (!program.output().includes('Ctrl+C')) {
          throw new Error(program.output());
        }
        return true;
      });
    },
    kill: (signal?: NodeJS.Signals) => program.kill(signal),
  };
  await companion.open();
  return companion;
}

export type BuiltCompanion = Awaited<ReturnType<typeof startBuiltCompanion>>;
