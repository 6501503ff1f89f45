import { colorScheme } from 'nativewind';
import { useEffect, type PropsWithChildren } from 'react';
import { Backdrop } from '@/src/components/theme/backdrop.component';
import { legibilityOf } from '@/src/libs/theme/legibility';
import { GlassProvider } from '@/src/providers/glass.provider';
import { ThemeProvider } from '@/src/providers/theme.provider';
import { useAppearance } from '@/src/store/useAppearance';

/** Dresses everything in the active theme, over its atmosphere. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const theme = useAppearance(state => state.theme);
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
