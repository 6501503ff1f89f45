import { AppState } from 'react-native';
import type { Device } from '@/src/types/platform.type';

/** `inactive` (a system prompt, the app switcher) is no move to the background. */
export const watchForeground: Device['watchForeground'] = listener => {
  let inForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', state => {
    if (state === (inForeground ? 'background' : 'active')) {
      inForeground = !inForeground;
      listener(inForeground);
    }
  });
  return () => subscription.remove();
};
