import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import type { Warning } from '@/protocol/model.type';
import { BUFFER_OFF_WARNING } from '@/protocol/vocabulary';
import { NoticeAction, NoticeStrip } from '@/src/components/ui/notice-strip';
import { describeTrouble } from '@/src/libs/save-summary';
import { useIsLive } from '@/src/store/useConnection';
import { useIsPending } from '@/src/store/usePending';
import { useSaves } from '@/src/store/useSaves';
import { useFeature, useStatus } from '@/src/store/useStatus';

/** More than these would push Quick Replay off a small screen. */
const WARNINGS_AT_FIRST = 2;

const isBufferOff = ({ code }: Warning) => code === BUFFER_OFF_WARNING;

function StartBufferAction() {
  const startBuffer = useStatus(state => state.startBuffer);
  const isPending = useIsPending('buffer');
  return (
    useFeature('buffer.start') && (
      <NoticeAction
        label="Start replay buffer"
        isPending={isPending}
        onPress={startBuffer}
      />
    )
  );
}

/** Hidden while the link is down, when they may no longer be true. */
export function Warnings() {
  const warnings = useStatus(state => state.warnings);
  const [showsAll, setShowsAll] = useState(false);
  const shown = partition(warnings, isBufferOff)
    .flat()
    .slice(0, showsAll ? undefined : WARNINGS_AT_FIRST);
  const more = warnings.length - shown.length;

  return (
    useIsLive() &&
    shown.map((warning, index) => (
      <NoticeStrip key={warning.code} icon="alert" text={warning.message}>
        {isBufferOff(warning) && <StartBufferAction />}
        {more > 0 && index === shown.length - 1 && (
          <NoticeAction
            label={`Show ${more} more`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </NoticeStrip>
    ))
  );
}

/** A toast is gone in seconds; this stays until the save is settled or dismissed in Clips. */
export function SaveTrouble() {
  const navigation = useNavigation();
  const trouble = useSaves(state => describeTrouble(state.saves));
  return (
    !!trouble && (
      <NoticeStrip tone="danger" icon="alert-circle" text={trouble}>
        <NoticeAction
          label="Review"
          accessibilityHint="Opens Clips"
          onPress={() => navigation.navigate('Tabs', { screen: 'Clips' })}
        />
      </NoticeStrip>
    )
  );
}
