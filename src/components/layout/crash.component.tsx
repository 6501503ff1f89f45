import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { DEFAULT_THEME } from '@/protocol/vocabulary';
import { Button } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';
import { ThemeProvider } from '@/src/providers/theme.provider';

/** In the default theme, since the computer's may be what failed to draw. */
export function Crash({ resetErrorBoundary }: FallbackProps) {
  return (
    <ThemeProvider theme={DEFAULT_THEME}>
      <ScrollView
        role="alert"
        className="bg-page"
        contentContainerClassName="grow"
      >
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          hint="This screen could not be shown. Your clips and recordings on the computer are not affected."
        >
          <Button
            label="Try again"
            icon="refresh"
            onPress={resetErrorBoundary}
          />
        </EmptyState>
      </ScrollView>
    </ThemeProvider>
  );
}
