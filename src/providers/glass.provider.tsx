import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
} from 'react';
import type { Theme } from '@/protocol/model.type';
import { FINISH_SIZE, composeGlass } from '@/src/libs/theme/glass';
import { toImageUri } from '@/src/libs/theme/painter';

const GlassContext = createContext<{
  veil?: string;
  rim?: string;
  finish?: { uri: string };
}>({});

export const useGlass = () => useContext(GlassContext);

/**
 * Has Skia draw the theme's glass once, for every card to share. A canvas for each would
 * slow lists down, and a browser allows only about sixteen.
 */
export function GlassProvider({
  theme,
  children,
}: PropsWithChildren<{ theme: Theme }>) {
  const glass = useMemo(() => {
    const { veil, rim, finish } = composeGlass(theme);
    return { veil, rim, finish: { uri: toImageUri(finish, FINISH_SIZE) } };
  }, [theme]);

  return <GlassContext value={glass}>{children}</GlassContext>;
}
