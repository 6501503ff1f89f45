import { useState } from 'react';
import { ChoiceGroup, ChoiceRow } from '@/src/components/ui/choice';
import { ListRow } from '@/src/components/ui/list-row';
import { Sheet } from '@/src/components/ui/sheet';
import { Text } from '@/src/components/ui/text';
import {
  EXTENDED_CHOICES_MINUTES,
  longestMinutes,
} from '@/src/libs/extended-window';
import { useSettings } from '@/src/store/useSettings';
import { useStatus } from '@/src/store/useStatus';

const TITLE = 'Default extended window';

export function DefaultWindow() {
  const chosen = useSettings(state => state.defaultExtendedMinutes);
  const update = useSettings(state => state.update);
  const longest = useStatus(state => longestMinutes(state.maxExtendedSec));
  const [isOpen, setIsOpen] = useState(false);

  function choose(defaultExtendedMinutes: number) {
    update({ defaultExtendedMinutes });
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon="history"
        title={TITLE}
        subtitle={`${chosen} min`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={TITLE}>
        <Text variant="secondary">
          Extended Replay opens with this length chosen.
        </Text>
        <ChoiceGroup label={TITLE} className="gap-2">
          {EXTENDED_CHOICES_MINUTES.map(minutes => (
            // The setting is for every computer, so a length too long for this one stays on offer.
            <ChoiceRow
              key={minutes}
              title={`${minutes} min`}
              subtitle={
                longest > 0 && minutes > longest
                  ? 'Longer than this computer keeps'
                  : undefined
              }
              isSelected={minutes === chosen}
              onPress={() => choose(minutes)}
            />
          ))}
        </ChoiceGroup>
      </Sheet>
    </>
  );
}
