import { isEqual, pick } from 'es-toolkit';
import PQueue from 'p-queue';
import type {
  CaptureSettings,
  Companion,
  CompanionOptions,
  CompanionSettings,
  DesktopEngine,
} from '@/desktop/companion.type';
import { FieldRefusal } from '@/desktop/field-refusal';
import { trackLastSeen } from '@/desktop/last-seen.service';
import { createPhoneServer } from '@/desktop/network/phone-server.service';
import type { Stores } from '@/desktop/stores.service';
import { createGate } from '@/protocol/computer/gate.service';
import { createCaptureHost } from '@/protocol/computer/host.service';
import { createSignal } from '@/protocol/signal';

/** The computer as phones see it: server, gate, host and engine over the stored files. */
export async function startComputer<Engine extends DesktopEngine>(
  options: CompanionOptions<Engine>,
  stores: Stores,
): Promise<Companion<Engine>> {
  const settings = stores.settings.read;
  const identity = () => ({ ...stores.identity.read(), name: settings().name });
  const pairedPhones = () => stores.phones.read().phones;
  const changes = createSignal();
  const updates = new PQueue({ concurrency: 1 });

  const engine = options.createEngine({
    dataDir: options.dataDir,
    settings: capturePart(settings()),
  });
  const host = createCaptureHost(engine, stores.theme.read());
  const gate = createGate({
    host,
    identity,
    phones: {
      read: pairedPhones,
      write: phones => stores.phones.update({ phones }),
    },
  });
  const lastSeenWritten = trackLastSeen(gate, stores.lastSeen);
  gate.onChange(changes.emit);
  const server = createPhoneServer({ ...options, gate, identity });
  if (settings().serverOn) {
    await server.switchOn();
  }

  async function updateSettings(change: Partial<CompanionSettings>) {
    const before = settings();
    const capture = capturePart({ ...before, ...change });
    if (!isEqual(capture, capturePart(before))) {
      refuseUnlessQuickFits(capture);
      await engine.applySettings(capture);
    }
    stores.settings.update(change);
    changes.emit();
    if (change.serverOn !== undefined) {
      await (change.serverOn ? server.switchOn() : server.switchOff());
    } else if (settings().name !== before.name) {
      await server.announce();
    }
    changes.emit();
  }

  return {
    get port() {
      return server.port();
    },
    engine,
    gate,
    identity,
    phones() {
      const connectedIds = gate.connectedPhoneIds();
      return pairedPhones()
        .filter(phone => !phone.revoked)
        .map(({ id, name, pairedAt }) => ({
          id,
          name,
          lastSeenAt: stores.lastSeen.read().times[id] ?? pairedAt,
          connected: connectedIds.includes(id),
        }));
    },
    serverProblem: server.problem,
    settings,
    updateSettings: change => updates.add(() => updateSettings(change)),
    theme: stores.theme.read,
    setTheme(theme) {
      stores.theme.update(theme);
      host.setTheme(theme);
      changes.emit();
    },
    onChange: changes.subscribe,
    async close() {
      await updates.add(server.switchOff);
      host.close();
      await Promise.all([engine.close(), lastSeenWritten()]);
    },
  };
}

function capturePart(settings: CompanionSettings): CaptureSettings {
  return pick(settings, ['quickSeconds', 'keptMinutes']);
}

function refuseUnlessQuickFits({ quickSeconds, keptMinutes }: CaptureSettings) {
  if (quickSeconds > keptMinutes * 60) {
    throw new FieldRefusal({
      quickSeconds: `That is more than is kept. Enter ${keptMinutes * 60} or less, or keep more minutes.`,
    });
  }
}
