import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { Keys } from '@/src/components/home/keys.component';
import { LongReplays } from '@/src/components/home/long-replays.component';
import { Meters } from '@/src/components/home/meters.component';
import { SaveTrouble, Warnings } from '@/src/components/home/notices.component';
import { QuickReplay } from '@/src/components/home/quick-replay.component';
import { PressGuard } from '@/src/components/ui/pressable';
import { useDimming } from '@/src/store/useDimming';

export type DeckSheet = 'extended' | 'display' | 'profile';

/**
 * Home's body: one column, or the replay buttons beside the rest on a wide screen.
 * It fills the screen, and scrolls only when a small phone, large text or notices leave no room.
 */
export const Deck = memo(({ onOpen }: { onOpen(sheet: DeckSheet): void }) => {
  const admitReplayPress = useDimming(state => state.admitReplayPress);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
      <Warnings />
      <SaveTrouble />
      <View className="m-3 grow gap-2.5 tablet:m-5 tablet:gap-4 short:m-2 short:gap-1.5">
        <View className="wide:ml-[50%]">
          <Meters />
        </View>
        <View className="grow gap-2.5 wide:absolute wide:bottom-0 wide:top-0 wide:w-[48.8%] tablet:gap-4 short:gap-1.5">
          <PressGuard value={admitReplayPress}>
            <View className="grow rounded-3xl bg-surface">
              <QuickReplay />
            </View>
            <LongReplays onChoose={() => onOpen('extended')} />
          </PressGuard>
        </View>
        <View className="wide:ml-[50%] wide:grow">
          <Keys
            onChooseDisplay={() => onOpen('display')}
            onChooseProfile={() => onOpen('profile')}
          />
        </View>
      </View>
    </ScrollView>
  );
});
