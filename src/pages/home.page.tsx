import { useState } from 'react';
import { Screen } from '@/src/components/layout/screen.component';
import { AppearanceSheet } from '@/src/components/theme/appearance-sheet.component';
import { IconButton } from '@/src/components/ui/button';
import { useConnection } from '@/src/store/useConnection';

export function HomePage() {
  const computerName = useConnection(state => state.computerName);
  const [isAppearanceOpen, setAppearanceOpen] = useState(false);
  return (
    <Screen
      title={computerName}
      right={
        <IconButton
          label="Appearance"
          icon="brush"
          tone="onAccent"
          onPress={() => setAppearanceOpen(true)}
        />
      }
    >
      <AppearanceSheet
        isOpen={isAppearanceOpen}
        onClose={() => setAppearanceOpen(false)}
      />
    </Screen>
  );
}
