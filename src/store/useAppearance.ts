import { create } from 'zustand';
import type { Theme } from '@/protocol/model.type';
import type { Unsubscribe } from '@/protocol/transport.type';
import { DEFAULT_THEME } from '@/protocol/vocabulary';
import { changesAnything } from '@/src/libs/changes-anything';
import { sharesTheme } from '@/src/libs/version';
import { findComputer, useComputers } from '@/src/store/useComputers';
import { useConnection } from '@/src/store/useConnection';
import { useDemo } from '@/src/store/useDemo';
import { useSettings } from '@/src/store/useSettings';

interface Appearance {
  /** The theme on screen. */
  theme: Theme;
  source: 'default' | 'computer' | 'demo';
  matchTheme: boolean;
  /** Whether there is a computer that shares its theme: desktop 2.2 or later, or the demo. */
  canMatch: boolean;
}

interface AppearanceState extends Appearance {
  setMatchTheme(on: boolean): void;
  /** Changes the demo computer's theme, which arrives like any other. */
  previewTheme(theme: Theme): void;
  receive(theme: Theme): void;
}

const inDemo = () => useDemo.getState().computer !== null;

function currentAppearance(): Appearance {
  const computer = findComputer(useSettings.getState().lastComputerId);
  const canMatch =
    inDemo() || (!!computer && sharesTheme(computer.desktopVersion));
  const { theme = null, matchTheme = true } =
    (inDemo() ? useDemo.getState() : computer) ?? {};
  return theme && matchTheme && canMatch
    ? { theme, source: inDemo() ? 'demo' : 'computer', matchTheme, canMatch }
    : { theme: DEFAULT_THEME, source: 'default', matchTheme, canMatch };
}

export const useAppearance = create<AppearanceState>(() => ({
  ...currentAppearance(),

  setMatchTheme(matchTheme) {
    if (inDemo()) {
      useDemo.setState({ matchTheme });
    } else {
      useComputers
        .getState()
        .amend(useSettings.getState().lastComputerId, { matchTheme });
    }
  },

  previewTheme(theme) {
    useDemo.setState({ matchTheme: true });
    useDemo.getState().computer?.setTheme(theme);
  },

  receive(theme) {
    if (inDemo()) {
      useDemo.setState({ theme });
    } else {
      useComputers
        .getState()
        .rememberTheme(useConnection.getState().computerId, theme);
    }
  },
}));

/** Keeps the appearance in step with the stores that it is worked out from. */
export function followAppearance(): Unsubscribe[] {
  function refresh() {
    const appearance = currentAppearance();
    if (changesAnything<Appearance>(useAppearance.getState(), appearance)) {
      useAppearance.setState(appearance);
    }
  }
  return [
    useComputers.subscribe(refresh),
    useSettings.subscribe(refresh),
    useDemo.subscribe(refresh),
  ];
}
