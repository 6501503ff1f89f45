import { upperFirst } from 'es-toolkit';
import { Linking, Platform } from 'react-native';
import { watchForeground } from '@/src/libs/foreground';
import type { Device } from '@/src/types/platform.type';

/** The model. The name that its owner gave a phone is personal, and needs a permission. */
function describePhone() {
  if (Platform.OS === 'android') {
    const { Manufacturer: maker, Model: model } = Platform.constants;
    const namesMaker = model.toLowerCase().startsWith(maker.toLowerCase());
    return upperFirst(namesMaker ? model : `${maker} ${model}`);
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const device: Device = {
  name: describePhone(),
  openSettings() {
    void Linking.openSettings();
  },
  watchForeground,
};
