import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ConnectionDot } from '@/src/components/home/connection-dot.component';
import { Deck, type DeckSheet } from '@/src/components/home/deck.component';
import { ExtendedSheet } from '@/src/components/home/extended-sheet.component';
import {
  DisplaySheet,
  ProfileSheet,
} from '@/src/components/home/picker-sheets.component';
import { Screen } from '@/src/components/layout/screen.component';
import { AppearanceSheet } from '@/src/components/theme/appearance-sheet.component';
import { IconButton } from '@/src/components/ui/button';
import { useConnection } from '@/src/store/useConnection';
import { useDimming } from '@/src/store/useDimming';

type HomeSheet = DeckSheet | 'appearance';

export function HomePage() {
  const computerName = useConnection(state => state.computerName);
  const exposeReplay = useDimming(state => state.exposeReplay);
  const [openSheet, setOpenSheet] = useState<HomeSheet>();

  useFocusEffect(
    useCallback(
      () => (openSheet ? undefined : exposeReplay()),
      [openSheet, exposeReplay],
    ),
  );

  const sheet = (name: HomeSheet) => ({
    isOpen: openSheet === name,
    // A late acknowledgement must not close a sheet that was opened since.
    onClose: () => setOpenSheet(open => (open === name ? undefined : open)),
  });

  return (
    <Screen
      title={computerName}
      left={<ConnectionDot />}
      right={
        <IconButton
          label="Appearance"
          icon="brush"
          tone="onAccent"
          onPress={() => setOpenSheet('appearance')}
        />
      }
    >
      <Deck onOpen={setOpenSheet} />
      <ExtendedSheet {...sheet('extended')} />
      <DisplaySheet {...sheet('display')} />
      <ProfileSheet {...sheet('profile')} />
      <AppearanceSheet {...sheet('appearance')} />
    </Screen>
  );
}
