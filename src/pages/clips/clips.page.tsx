import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import { ClipList } from '@/src/components/clips/clip-list.component';
import { ClipSplit } from '@/src/components/clips/clip-split.component';
import { NoClips } from '@/src/components/clips/no-clips.component';
import { useShownSaves } from '@/src/components/clips/save-row.component';
import { Screen } from '@/src/components/layout/screen.component';
import { useBreakpoints } from '@/src/libs/useBreakpoints';
import { useClips } from '@/src/store/useClips';

function Clips() {
  const navigation = useNavigation();
  const { tablet } = useBreakpoints();
  const hasClips = useClips(state => state.ids.length > 0);
  const hasSaves = useShownSaves().length > 0;
  const open = useCallback(
    (clipId: string) => navigation.navigate('ClipDetail', { clipId }),
    [navigation],
  );

  if (!hasClips && !hasSaves) {
    return <NoClips />;
  }
  return tablet ? (
    <ClipSplit />
  ) : (
    <View className="w-full max-w-[720px] flex-1 self-center p-4 short:py-2">
      <ClipList onOpen={open} />
    </View>
  );
}

export function ClipsPage() {
  return (
    <Screen title="Clips">
      <Clips />
    </Screen>
  );
}
