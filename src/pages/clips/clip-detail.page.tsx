import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { ClipDetail } from '@/src/components/clips/clip-detail.component';
import {
  SaveRow,
  useShownSaves,
} from '@/src/components/clips/save-row.component';
import { Screen } from '@/src/components/layout/screen.component';
import { Glass } from '@/src/components/ui/glass';

/** This page covers the list, so a trim begun here shows its progress here too. */
function LatestTrim({ since }: { since: string }) {
  const save = useShownSaves().find(
    ({ kind, startedAt }) => kind === 'trim' && startedAt >= since,
  );
  return (
    save && (
      <Glass>
        <SaveRow save={save} />
      </Glass>
    )
  );
}

export function ClipDetailPage({
  route,
}: StaticScreenProps<{ clipId: string }>) {
  const { goBack } = useNavigation();
  const { clipId } = route.params;
  const [openedAt] = useState(() => new Date().toISOString());
  return (
    <Screen title="Clip detail" onBack={goBack}>
      <ClipDetail key={clipId} clipId={clipId} onGone={goBack}>
        <LatestTrim since={openedAt} />
      </ClipDetail>
    </Screen>
  );
}
