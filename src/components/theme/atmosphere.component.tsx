import { Group, Picture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import type { Theme } from '@/protocol/model.type';
import { composeAtmosphere } from '@/src/libs/theme/atmospheres';
import { toPicture } from '@/src/libs/theme/painter';
import type { Size } from '@/src/types/scene.type';

interface Props extends Size {
  theme: Theme;
  /** Under 1 for a miniature. */
  scale?: number;
}

/** A theme's still picture. It belongs inside a Skia canvas. */
export function Atmosphere({ theme, width, height, scale = 1 }: Props) {
  const picture = useMemo(() => {
    const size = { width: width / scale, height: height / scale };
    return toPicture(composeAtmosphere(theme, size), size);
  }, [theme, width, height, scale]);

  return (
    <Group transform={[{ scale }]}>
      <Picture picture={picture} />
    </Group>
  );
}
