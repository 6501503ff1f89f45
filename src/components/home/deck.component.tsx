import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { Keys } from '@/src/components/home/keys.component';
import { Meters } from '@/src/components/home/meters.component';
import { SaveTrouble, Warnings } from '@/src/components/home/notices.component';
import { ReplayPad } from '@/src/components/home/replay-pad.component';

export type DeckSheet = 'extended' | 'display' | 'profile';

/**
 * Home's body: one column, or the replay buttons beside the rest on a wide screen.
 * It fills the screen, and scrolls only when small screens, large text or notices leave no room.
 */
export const Deck = memo(({ onOpen }: { onOpen(sheet: DeckSheet): void }) => (
  <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
    <Warnings />
    <SaveTrouble />
    <View className="m-3 grow gap-2.5 tablet:m-5 tablet:gap-4 short:m-2 short:gap-2">
      <View className="wide:ml-[50%]">
        <Meters />
      </View>
      <ReplayPad
        onChooseWindow={() => onOpen('extended')}
        className="grow wide:absolute wide:bottom-0 wide:top-0 wide:w-[48.8%]"
      />
      <View className="wide:ml-[50%] wide:grow">
        <Keys
          onChooseDisplay={() => onOpen('display')}
          onChooseProfile={() => onOpen('profile')}
        />
      </View>
    </View>
  </ScrollView>
));
