import { useState } from 'react';
import { View } from 'react-native';
import { ClipDetail } from '@/src/components/clips/clip-detail.component';
import { ClipList } from '@/src/components/clips/clip-list.component';
import { NoClips } from '@/src/components/clips/no-clips.component';
import { useClips } from '@/src/store/useClips';

/** List and detail side by side. */
export function ClipSplit() {
  const newestId = useClips(state => state.ids[0]);
  const [openId, setOpenId] = useState(newestId);
  // Held in state, so that a new clip doesn't take over in the middle of a trim.
  if (!openId && newestId) {
    setOpenId(newestId);
  }

  return (
    <View className="w-full max-w-[1080px] flex-1 flex-row self-center">
      <View className="w-[44%] max-w-[460px] py-4 pl-4">
        <ClipList openId={openId} onOpen={setOpenId} />
      </View>
      <View className="flex-1">
        {openId ? (
          <ClipDetail
            key={openId}
            clipId={openId}
            onGone={() => setOpenId(undefined)}
          />
        ) : (
          <NoClips />
        )}
      </View>
    </View>
  );
}
