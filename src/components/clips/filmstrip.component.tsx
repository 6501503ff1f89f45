import { memo } from 'react';
import { View } from 'react-native';
import { LIMITS } from '@/protocol/limits';
import type { Clip } from '@/protocol/model.type';
import { Jpeg } from '@/src/components/clips/jpeg.component';
import { useFilmstrip } from '@/src/components/clips/useFrames';

const CELL_WIDTH = 52;

/** A ruler, which frames cover where the computer sends them. */
export const Filmstrip = memo(
  ({ clip, width }: { clip: Clip; width: number }) => {
    const jpegs = useFilmstrip(
      clip,
      Math.min(LIMITS.framesPerRequest, Math.ceil(width / CELL_WIDTH)),
    );
    return (
      <View testID="filmstrip" className="flex-1 flex-row">
        {jpegs.map((jpeg, index) => (
          <View
            key={index}
            className="flex-1 flex-row items-center justify-around"
          >
            <View className="h-2 w-px bg-accent-ink/40" />
            <View className="h-5 w-px bg-accent-ink/60" />
            <View className="h-2 w-px bg-accent-ink/40" />
            <Jpeg base64={jpeg} />
          </View>
        ))}
      </View>
    );
  },
);
