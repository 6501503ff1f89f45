import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Mixer } from '@/src/components/audio/mixer.component';
import { Screen } from '@/src/components/layout/screen.component';
import { useIsLive } from '@/src/store/useConnection';
import { useMixer } from '@/src/store/useMixer';
import { useFeature } from '@/src/store/useStatus';

export function AudioPage() {
  const watchLevels = useMixer(state => state.watchLevels);
  const hasLevels = useFeature('audio.levels');
  const isLive = useIsLive();

  useFocusEffect(
    useCallback(
      () => (hasLevels && isLive ? watchLevels() : undefined),
      [hasLevels, isLive, watchLevels],
    ),
  );

  return (
    <Screen title="Audio">
      <Mixer />
    </Screen>
  );
}
