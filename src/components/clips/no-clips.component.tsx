import { ScrollView } from 'react-native';
import { EmptyState } from '@/src/components/ui/empty-state';

export function NoClips() {
  return (
    <ScrollView tabIndex={0} contentContainerClassName="grow">
      <EmptyState
        icon="movie-open-outline"
        title="No clips yet this session"
        hint="Save a replay or a recording from Home, and it will appear here."
      />
    </ScrollView>
  );
}
