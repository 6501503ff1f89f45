import { groupBy } from 'es-toolkit';
import {
  nullIfDeclined,
  type ObsConnection,
} from '@/desktop/obs/connection.service';
import {
  findCaptures,
  listChoices,
  pinSize,
  type Capture,
} from '@/desktop/obs/display-captures.service';
import { coalesce } from '@/desktop/obs/pacing';
import { refusal, refuseOn } from '@/desktop/obs/problems';
import type { Display } from '@/protocol/model.type';

interface Picker {
  displays: Display[];
  activeIds: string[];
  /** False where only OBS's own window can point a capture at another display. */
  listsMonitors: boolean;
  choose(ids: string[]): Promise<void>;
}

async function show(obs: ObsConnection, copies: Capture[], visible: boolean) {
  if (copies.some(copy => copy.isVisible) !== visible) {
    for (const { item } of copies) {
      await obs.call('SetSceneItemEnabled', {
        ...item,
        sceneItemEnabled: visible,
      });
    }
  }
}

/** A scene's only capture is pointed at the chosen monitor. */
async function monitorPicker(
  obs: ObsConnection,
  copies: Capture[],
): Promise<Picker | null> {
  const [capture] = copies;
  const list = capture && (await listChoices(obs, capture));
  if (!list) {
    return null;
  }
  const idOf = ({ value }: { value: unknown }) => `monitor:${value}`;
  const isShown = copies.some(copy => copy.isVisible);
  return {
    listsMonitors: true,
    displays: list.choices.map(({ value, ...display }) => ({
      id: idOf({ value }),
      ...display,
    })),
    activeIds: list.choices
      .filter(({ value }) => isShown && value === list.chosen)
      .map(idOf),
    async choose(ids) {
      const [choice, another] = list.choices.filter(each =>
        ids.includes(idOf(each)),
      );
      if (!choice || another) {
        throw refusal('one-display');
      }
      if (choice.value !== list.chosen) {
        if (
          choice.width !== capture.width ||
          choice.height !== capture.height
        ) {
          await Promise.all(copies.map(copy => pinSize(obs, copy)));
        }
        await obs.call('SetInputSettings', {
          inputName: capture.inputName,
          inputSettings: { [list.propertyName]: choice.value },
        });
      }
      await show(obs, copies, true);
    },
  };
}

/** Each capture stands for its display: the chosen ones are shown and the rest hidden. */
function capturePicker(obs: ObsConnection, captures: Capture[]): Picker {
  const inputs = Object.entries(
    groupBy(captures, ({ inputName }) => `capture:${inputName}`),
  );
  return {
    listsMonitors: false,
    displays: inputs.map(([id, copies]) => {
      const { inputName, width, height } = copies[0]!;
      return { id, name: inputName, width, height };
    }),
    activeIds: inputs
      .filter(([, copies]) => copies.some(copy => copy.isVisible))
      .map(([id]) => id),
    async choose(ids) {
      for (const [id, copies] of inputs) {
        await show(obs, copies, ids.includes(id));
      }
    },
  };
}

/** The displays on offer in the scene that OBS is showing. */
export async function watchDisplays(obs: ObsConnection) {
  let picker = capturePicker(obs, []);

  const refresh = coalesce(async () => {
    const scene = await obs.call('GetCurrentProgramScene');
    const captures = await findCaptures(obs, scene.currentProgramSceneName);
    const byCapture = capturePicker(obs, captures);
    picker =
      (byCapture.displays.length === 1 &&
        (await monitorPicker(obs, captures))) ||
      byCapture;
  });

  obs.on('CurrentProgramSceneChanged', refresh);
  obs.on('CurrentSceneCollectionChanged', refresh);
  obs.on('SceneItemCreated', refresh);
  obs.on('SceneItemRemoved', refresh);
  obs.on('SceneItemEnableStateChanged', refresh);
  obs.on('InputNameChanged', refresh);
  await refresh().catch(nullIfDeclined);

  return {
    picker: (): Omit<Picker, 'choose'> => picker,
    refresh,
    async choose(ids: string[]) {
      await refresh();
      const isListed = (id: string) =>
        picker.displays.some(display => display.id === id);
      refuseOn(!(ids.length > 0 && ids.every(isListed)) && 'no-display');
      await picker.choose(ids);
      await refresh();
    },
  };
}
