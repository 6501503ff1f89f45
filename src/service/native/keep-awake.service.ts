import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from '@/src/types/platform.type';

export const keepAwake: KeepAwake = {
  activate: activateKeepAwake,
  release: deactivateKeepAwake,
};
