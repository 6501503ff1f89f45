import { partition } from 'es-toolkit';
import {
  FlatList,
  type ListRenderItemInfo,
  type ViewToken,
} from 'react-native';
import type { AudioSource } from '@/protocol/model.type';
import { MasterRows } from '@/src/components/audio/master-rows.component';
import { SourceRow } from '@/src/components/audio/source-row.component';
import { useSourcesInView } from '@/src/components/audio/useSourcesInView';
import { EmptyState } from '@/src/components/ui/empty-state';
import { Text } from '@/src/components/ui/text';
import { useStatus } from '@/src/store/useStatus';

/** A source, or the heading over a group of them. */
type Line = AudioSource | string;

const under = (heading: string, sources: AudioSource[]): Line[] =>
  sources.length > 0 ? [heading, ...sources] : [];

const keyOf = (line: Line) =>
  typeof line === 'string' ? line : `source:${line.id}`;

const renderLine = ({ item }: ListRenderItemInfo<Line>) =>
  typeof item === 'string' ? (
    <Text role="heading" aria-level={2} variant="section" className="mt-4 px-1">
      {item}
    </Text>
  ) : (
    <SourceRow {...item} />
  );

const noteInView = ({ viewableItems }: { viewableItems: ViewToken<Line>[] }) =>
  useSourcesInView.setState({
    ids: viewableItems.flatMap(({ item }) =>
      typeof item === 'string' ? [] : item.id,
    ),
  });

function NoApps() {
  return (
    <EmptyState
      icon="music-note-off-outline"
      title="No apps are producing sound"
      hint="Start a game or play something on your computer to set its volume here."
    />
  );
}

export function Mixer() {
  const sources = useStatus(state => state.audioSources);
  const [apps, devices] = partition(sources, ({ kind }) => kind === 'app');

  return (
    <FlatList
      tabIndex={0}
      data={[...under('Sources', devices), ...under('Applications', apps)]}
      keyExtractor={keyOf}
      renderItem={renderLine}
      initialNumToRender={6}
      windowSize={3}
      onViewableItemsChanged={noteInView}
      ListHeaderComponent={MasterRows}
      ListFooterComponent={apps.length === 0 ? NoApps : undefined}
      ListFooterComponentClassName="grow"
      contentContainerClassName="w-full max-w-[720px] grow self-center p-3 tablet:p-5"
    />
  );
}
