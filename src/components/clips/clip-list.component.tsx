import { identity } from 'es-toolkit';
import { Fragment, useCallback, useState } from 'react';
import { FlatList, type ListRenderItem, type ViewToken } from 'react-native';
import { ClipRow } from '@/src/components/clips/clip-row.component';
import {
  SaveRow,
  useShownSaves,
} from '@/src/components/clips/save-row.component';
import { useThumbnails } from '@/src/components/clips/useFrames';
import { Glass } from '@/src/components/ui/glass';
import { Divider } from '@/src/components/ui/list-row';
import { useClips } from '@/src/store/useClips';

/** A row that only flies past never counts as in view. */
const IN_VIEW = { itemVisiblePercentThreshold: 1, minimumViewTime: 120 };

function SaveRows() {
  const hasClips = useClips(state => state.ids.length > 0);
  return useShownSaves().map((save, index, saves) => (
    <Fragment key={save.id}>
      <SaveRow save={save} />
      {(hasClips || index < saves.length - 1) && <Divider />}
    </Fragment>
  ));
}

interface Props {
  openId?: string;
  onOpen(id: string): void;
}

export function ClipList({ openId, onOpen }: Props) {
  const ids = useClips(state => state.ids);
  const [idsInView, setIdsInView] = useState<string[]>([]);
  useThumbnails(idsInView);

  const noteInView = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<string>[] }) =>
      setIdsInView(viewableItems.map(({ item }) => item)),
    [],
  );
  const renderRow = useCallback<ListRenderItem<string>>(
    ({ item }) => (
      <ClipRow id={item} isOpen={item === openId} onOpen={onOpen} />
    ),
    [openId, onOpen],
  );

  return (
    <Glass className="shrink">
      <FlatList
        testID="clip-list"
        data={ids}
        keyExtractor={identity}
        renderItem={renderRow}
        ListHeaderComponent={SaveRows}
        ItemSeparatorComponent={Divider}
        windowSize={5}
        viewabilityConfig={IN_VIEW}
        onViewableItemsChanged={noteInView}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      />
    </Glass>
  );
}
