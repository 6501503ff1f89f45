import { useState } from 'react';
import { ChoiceGroup, ChoiceRow } from '@/src/components/ui/choice';
import { EmptyState } from '@/src/components/ui/empty-state';
import type { IconName } from '@/src/components/ui/icon';
import { NoticeStrip } from '@/src/components/ui/notice-strip';
import { Sheet } from '@/src/components/ui/sheet';
import { useIsLive } from '@/src/store/useConnection';
import { useStatus } from '@/src/store/useStatus';

interface SheetProps {
  isOpen: boolean;
  onClose(): void;
}

interface OptionsProps {
  label: string;
  icon: IconName;
  options: { id: string; name: string; detail?: string }[];
  activeIds: (string | null)[];
  /** Resolves to whether the computer took the choice. */
  apply(id: string): Promise<boolean>;
  onDone(): void;
}

function Options({
  label,
  icon,
  options,
  activeIds,
  apply,
  onDone,
}: OptionsProps) {
  const isLive = useIsLive();
  const [pendingId, setPendingId] = useState<string>();

  async function pick(id: string) {
    if (pendingId !== undefined) {
      return;
    }
    // Applying what is already in use could empty the buffer for nothing.
    const isInUse = activeIds.length === 1 && activeIds[0] === id;
    setPendingId(id);
    if (isInUse || (await apply(id))) {
      onDone();
    }
    setPendingId(undefined);
  }

  return (
    <ChoiceGroup label={label} className="gap-2">
      {options.map(({ id, name, detail }) => (
        <ChoiceRow
          key={id}
          icon={icon}
          title={name}
          subtitle={detail}
          isSelected={activeIds.includes(id)}
          isDisabled={!isLive}
          isPending={id === pendingId}
          onPress={() => pick(id)}
        />
      ))}
    </ChoiceGroup>
  );
}

export function DisplaySheet(props: SheetProps) {
  const displays = useStatus(state => state.displays);
  const activeIds = useStatus(state => state.activeDisplayIds);
  const setDisplays = useStatus(state => state.setDisplays);

  return (
    <Sheet title="Display" {...props}>
      {displays.length > 0 ? (
        <Options
          label="Display to capture"
          icon="monitor"
          options={displays.map(({ id, name, width, height }) => ({
            id,
            name,
            detail: width > 0 ? `${width} × ${height}` : undefined,
          }))}
          activeIds={activeIds}
          apply={id => setDisplays([id])}
          onDone={props.onClose}
        />
      ) : (
        <EmptyState
          icon="monitor-off"
          title="No displays to choose from"
          hint="Set up display capture in the desktop app."
        />
      )}
    </Sheet>
  );
}

export function ProfileSheet(props: SheetProps) {
  const profiles = useStatus(state => state.profiles);
  const activeId = useStatus(state => state.activeProfileId);
  const applyProfile = useStatus(state => state.applyProfile);

  return (
    <Sheet title="Profile" {...props}>
      {profiles.length > 0 ? (
        <>
          <NoticeStrip
            icon="alert"
            text="Switching profiles may empty the replay buffer."
            className="rounded-2xl"
          />
          <Options
            label="Capture profile"
            icon="tune-variant"
            options={profiles}
            activeIds={[activeId]}
            apply={applyProfile}
            onDone={props.onClose}
          />
        </>
      ) : (
        <EmptyState
          icon="tune-variant"
          title="No profiles yet"
          hint="Set up a capture profile in the desktop app."
        />
      )}
    </Sheet>
  );
}
