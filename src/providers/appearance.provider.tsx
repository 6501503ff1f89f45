import { pick } from 'es-toolkit';
import { colorScheme } from 'nativewind';
import { useEffect, type PropsWithChildren } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Backdrop } from '@/src/components/theme/backdrop.component';
import { legibilityOf } from '@/src/libs/theme/legibility';
import { GlassProvider } from '@/src/providers/glass.provider';
import { ThemeProvider } from '@/src/providers/theme.provider';
import { useAppearance } from '@/src/store/useAppearance';

const LOOK_FIELDS = [
  'atmosphere',
  'accent',
  'gradientFrom',
  'gradientTo',
  'glassStyle',
] as const;

/** Dresses everything in the active theme, over its atmosphere. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  // Without the time that it arrived, so that the same look is never drawn again.
  const theme = useAppearance(
    useShallow(state => pick(state.theme, LOOK_FIELDS)),
  );
  const { isDark } = legibilityOf(theme);

  // The system's own parts, such as Android's navigation bar, follow too.
  useEffect(() => colorScheme.set(isDark ? 'dark' : 'light'), [isDark]);

  return (
    <ThemeProvider theme={theme}>
      <Backdrop theme={theme} />
      <GlassProvider theme={theme}>{children}</GlassProvider>
    </ThemeProvider>
  );
}
