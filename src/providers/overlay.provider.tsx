import { OverlayProvider as Portals } from '@gluestack-ui/core/overlay/creator';
import { noop } from 'es-toolkit';
import {
  createContext,
  useContext,
  useEffect,
  useReducer,
  type PropsWithChildren,
} from 'react';
import { View } from 'react-native';

const CoverContext = createContext<(change: 1 | -1) => void>(noop);

/** Keeps Android's screen reader, which knows no modal views, off what a sheet covers. */
export function useCoverScreens(isOpen: boolean) {
  const changeCovers = useContext(CoverContext);
  useEffect(() => {
    if (isOpen) {
      changeCovers(1);
      return () => changeCovers(-1);
    }
  }, [isOpen, changeCovers]);
}

/** Where sheets and dialogs appear: over the children. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [covers, changeCovers] = useReducer(
    (count, change: number) => count + change,
    0,
  );
  return (
    <CoverContext value={changeCovers}>
      <Portals>
        <View
          collapsable={false}
          importantForAccessibility={
            covers > 0 ? 'no-hide-descendants' : 'auto'
          }
          className="flex-1"
        >
          {children}
        </View>
      </Portals>
    </CoverContext>
  );
}
