import { ListRow, RowPicture } from '@/src/components/ui/list-row';
import { Text } from '@/src/components/ui/text';
import { isSupportedDesktop } from '@/src/libs/version';
import { usePairing } from '@/src/store/usePairing';
import type { Sighting } from '@/src/types/computer.type';

export const UPDATE_DESKTOP = 'Update the desktop app to 2.0+';

export function SightingRow({ sighting }: { sighting: Sighting }) {
  const start = usePairing(state => state.start);
  const row = {
    title: sighting.name,
    titleLines: 2,
    subtitle: `Desktop ${sighting.version}`,
  };

  return isSupportedDesktop(sighting.version) ? (
    <ListRow {...row} icon="monitor" onPress={() => start(sighting)} />
  ) : (
    // Greyed less than other disabled controls, since its last line has to be read.
    <ListRow
      {...row}
      accessible
      role="button"
      aria-disabled
      picture={<RowPicture icon="monitor-off" tone="muted" />}
      className="opacity-70"
    >
      <Text variant="label">{UPDATE_DESKTOP}</Text>
    </ListRow>
  );
}
