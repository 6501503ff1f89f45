import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { ThemeProvider } from '@/src/providers/theme.provider';
import { useAppearance } from '@/src/store/useAppearance';

/** Dresses everything in the active theme, over its atmosphere. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const theme = useAppearance(state => state.theme);
  return (
    <ThemeProvider theme={theme}>
      <View className="flex-1 bg-page">{children}</View>
    </ThemeProvider>
  );
}
