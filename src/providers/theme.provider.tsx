import { colord } from 'colord';
import { kebabCase } from 'es-toolkit';
import { vars } from 'nativewind';
import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
} from 'react';
import { View } from 'react-native';
import type { Theme } from '@/protocol/model.type';
import { DEFAULT_THEME } from '@/protocol/vocabulary';
import { derivePalette, type Palette } from '@/src/libs/theme/palette';
import { COLOR_NAMES } from '@/src/libs/theme/tokens';

const PaletteContext = createContext(derivePalette(DEFAULT_THEME));

/** The theme's colours, for props that take no class. */
export const usePalette = () => useContext(PaletteContext);

function toVariables(palette: Palette) {
  const entries = COLOR_NAMES.map(name => {
    const { r, g, b } = colord(palette[name]).rgba;
    return [`--color-${kebabCase(name)}`, `${r} ${g} ${b}`];
  });
  return vars(Object.fromEntries(entries));
}

export function ThemeProvider({
  theme,
  children,
}: PropsWithChildren<{ theme: Theme }>) {
  const palette = useMemo(() => derivePalette(theme), [theme]);
  const variables = useMemo(() => toVariables(palette), [palette]);

  return (
    <PaletteContext value={palette}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </PaletteContext>
  );
}
