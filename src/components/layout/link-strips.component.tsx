import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoticeAction, NoticeStrip } from '@/src/components/ui/notice-strip';
import { useConnection } from '@/src/store/useConnection';
import { useDemo } from '@/src/store/useDemo';
import { usePairing } from '@/src/store/usePairing';

const EDGE = 12;

/** Says so whenever the screen is not showing a live computer. */
export function LinkStrips() {
  const { left, right } = useSafeAreaInsets();
  const demo = useConnection(state => state.demo);
  const isLost = useConnection(state => state.connection === 'reconnecting');
  const needsPairing = useConnection(state => state.needsPairing);
  const exitDemo = useDemo(state => state.exit);
  const chooseAnother = useConnection(state => state.chooseAnother);
  const pairAgain = usePairing(state => state.pairAgain);
  const edges = { paddingLeft: left + EDGE, paddingRight: right + EDGE };

  if (demo) {
    return (
      <NoticeStrip
        tone="accentInk"
        icon="flask-outline"
        text="Demo mode · sample data"
        style={edges}
      >
        <NoticeAction label="Exit demo" onPress={exitDemo} />
      </NoticeStrip>
    );
  }
  return (
    isLost && (
      <NoticeStrip text="Reconnecting…" style={edges}>
        {needsPairing && (
          <NoticeAction label="Pair again" onPress={pairAgain} />
        )}
        <NoticeAction label="Choose another computer" onPress={chooseAnother} />
      </NoticeStrip>
    )
  );
}
