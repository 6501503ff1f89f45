import {
  nullIfDeclined,
  type ObsConnection,
} from '@/desktop/obs/connection.service';
import type { Display } from '@/protocol/model.type';

/**
 * Each kind of display capture, and the properties that may list its displays. Asking for
 * the list can crash OBS on macOS, and on Wayland only the system's own picker has one.
 */
const DISPLAY_PROPERTIES: Record<string, string[]> = {
  monitor_capture: ['monitor_id', 'monitor'],
  xshm_input: ['screen'],
  xshm_input_v2: ['screen'],
  screen_capture: [],
  display_capture: [],
  'pipewire-desktop-capture-source': [],
  'pipewire-screen-capture-source': [],
};

export interface Capture {
  inputName: string;
  inputKind: string;
  item: { sceneName: string; sceneItemId: number };
  isVisible: boolean;
  width: number;
  height: number;
}

/** The display captures in a scene, and in the groups and scenes that it shows. */
export async function findCaptures(
  obs: ObsConnection,
  sceneName: string,
  isGroup = false,
): Promise<Capture[]> {
  const { sceneItems } = await obs.call(
    isGroup ? 'GetGroupSceneItemList' : 'GetSceneItemList',
    { sceneName },
  );
  const captures: Capture[] = [];
  for (const item of sceneItems) {
    const [name, inputKind] = [String(item.sourceName), String(item.inputKind)];
    const isVisible = item.sceneItemEnabled === true;
    if (item.sourceType === 'OBS_SOURCE_TYPE_SCENE' && isVisible) {
      captures.push(...(await findCaptures(obs, name, item.isGroup === true)));
    } else if (inputKind in DISPLAY_PROPERTIES) {
      const size = item.sceneItemTransform as {
        sourceWidth: number;
        sourceHeight: number;
      };
      captures.push({
        inputName: name,
        inputKind,
        item: { sceneName, sceneItemId: Number(item.sceneItemId) },
        isVisible,
        width: size.sourceWidth,
        height: size.sourceHeight,
      });
    }
  }
  return captures;
}

/** Reads X11's "Screen DP-1 (2560x1440 @ 0,0)" and Windows' "DELL U2720Q: 3840x2160 @ 0,0". */
function parseDisplayLabel(label: string): Omit<Display, 'id'> {
  const [, name, width = 0, height = 0] =
    /^(.*?)[:\s(]*(\d+)x(\d+) @/.exec(label) ?? [];
  return { name: name || label, width: Number(width), height: Number(height) };
}

/** The displays that a capture can be pointed at, or null where OBS can't list them. */
export async function listChoices(
  obs: ObsConnection,
  { inputName, inputKind }: Capture,
) {
  for (const propertyName of DISPLAY_PROPERTIES[inputKind] ?? []) {
    const list = await obs
      .call('GetInputPropertiesListPropertyItems', { inputName, propertyName })
      .catch(nullIfDeclined);
    if (list) {
      const defaults = await obs.call('GetInputDefaultSettings', { inputKind });
      const { inputSettings } = await obs.call('GetInputSettings', {
        inputName,
      });
      return {
        propertyName,
        chosen: { ...defaults.defaultInputSettings, ...inputSettings }[
          propertyName
        ],
        choices: list.propertyItems
          .filter(({ itemEnabled }) => itemEnabled)
          .map(({ itemName, itemValue = null }) => ({
            value: itemValue,
            ...parseDisplayLabel(String(itemName)),
          })),
      };
    }
  }
  return null;
}

/** Makes a capture fit a monitor of any size into the area that it covers now. */
export async function pinSize(obs: ObsConnection, { item }: Capture) {
  const { sceneItemTransform } = await obs.call('GetSceneItemTransform', item);
  if (sceneItemTransform.boundsType !== 'OBS_BOUNDS_NONE') {
    return;
  }
  const read = (field: string) => Math.abs(Number(sceneItemTransform[field]));
  const width =
    (read('sourceWidth') - read('cropLeft') - read('cropRight')) *
    read('scaleX');
  const height =
    (read('sourceHeight') - read('cropTop') - read('cropBottom')) *
    read('scaleY');
  // A capture that shows nothing yet has no size.
  const canvas = await obs.call('GetVideoSettings');
  await obs.call('SetSceneItemTransform', {
    ...item,
    sceneItemTransform: {
      boundsType: 'OBS_BOUNDS_SCALE_INNER',
      boundsWidth: width >= 1 ? width : canvas.baseWidth,
      boundsHeight: height >= 1 ? height : canvas.baseHeight,
    },
  });
}
