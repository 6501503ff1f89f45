import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { ClipActions } from '@/src/components/clips/clip-actions.component';
import { ClipFacts } from '@/src/components/clips/clip-facts.component';
import { ClipLayout } from '@/src/components/clips/clip-layout.component';
import { ClipPicture } from '@/src/components/clips/clip-picture.component';
import { TrimEditor } from '@/src/components/clips/trim-editor.component';
import type { TrimRange } from '@/src/libs/trim-edges';
import { notify } from '@/src/service/notice.service';
import { useClips } from '@/src/store/useClips';
import { useIsLive } from '@/src/store/useConnection';

interface Props extends PropsWithChildren {
  clipId: string;
  /** The clip was deleted, here or elsewhere, or its session ended. */
  onGone(): void;
}

/** Children stand above the actions. */
export function ClipDetail({ clipId, onGone, children }: Props) {
  const clip = useClips(state => state.byId.get(clipId));
  const remove = useClips(state => state.remove);
  const isLive = useIsLive();
  const isFocused = useIsFocused();
  const [isTrimming, setIsTrimming] = useState(false);
  // Kept so that a trim which the computer failed to save needn't be chosen again.
  const [lastTrim, setLastTrim] = useState<TrimRange>();
  const deletedHere = useRef(false);

  const leave = useEffectEvent(() => {
    if (isLive && isFocused && !deletedHere.current) {
      notify('info', 'That clip is no longer in this session');
    }
    onGone();
  });
  const isGone = !clip;
  useEffect(() => {
    if (isGone) {
      leave();
    }
  }, [isGone]);

  async function deleteClip() {
    deletedHere.current = true;
    deletedHere.current = await remove(clipId);
    if (deletedHere.current) {
      notify('success', 'Clip deleted');
    }
  }

  if (!clip) {
    return null;
  }
  if (isTrimming) {
    return (
      <TrimEditor
        clip={clip}
        initialRange={lastTrim}
        onClose={saved => {
          setLastTrim(saved);
          setIsTrimming(false);
        }}
      />
    );
  }
  return (
    <ClipLayout
      card={
        <>
          <ClipPicture clip={clip} />
          <ClipFacts clip={clip} />
        </>
      }
    >
      {children}
      <ClipActions
        clip={clip}
        onTrim={() => setIsTrimming(true)}
        onDelete={deleteClip}
      />
    </ClipLayout>
  );
}
