import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '@/src/types/platform.type';

// Players keep the phone silent, and Settings has its own switch for haptics.
const EVEN_WHEN_SILENT = { ignoreAndroidSystemSettings: true };

export const haptics: Haptics = {
  success: () => trigger('notificationSuccess', EVEN_WHEN_SILENT),
  failure: () => trigger('notificationError', EVEN_WHEN_SILENT),
};
