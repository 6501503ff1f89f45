import { useEffect, useState } from 'react';
import { Section } from '@/src/components/layout/section.component';
import { AddressDialog } from '@/src/components/onboarding/address-dialog.component';
import { SearchHelp } from '@/src/components/onboarding/search-help.component';
import { SightingRow } from '@/src/components/onboarding/sighting-row.component';
import { Button } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';
import { ListRow } from '@/src/components/ui/list-row';
import { Spinner } from '@/src/components/ui/spinner';
import { useComputers } from '@/src/store/useComputers';
import { useDiscovery } from '@/src/store/useDiscovery';

const HELP_AFTER_MS = 4000;

function AccessNeeded() {
  const openSystemSettings = useDiscovery(state => state.openSystemSettings);
  return (
    <EmptyState
      icon="lan-disconnect"
      title="Allow local network access"
      hint="ClipPerch needs it to find your computer and talk to it. Nothing is sent to the internet."
    >
      <Button label="Open system settings" onPress={openSystemSettings} />
    </EmptyState>
  );
}

/** The computers that can be paired with, or why there are none. */
export function Nearby() {
  const sightings = useDiscovery(state => state.sightings);
  const onWifi = useDiscovery(state => state.onWifi);
  const accessDenied = useDiscovery(state => state.accessDenied);
  const computers = useComputers(state => state.computers);
  const [hasWaited, setHasWaited] = useState(false);
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasWaited(true), HELP_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  const unpaired = sightings.filter(
    ({ id }) => !computers.some(computer => computer.id === id),
  );
  const nothingFound = sightings.length === 0;
  // Off Wi-Fi, iOS cannot tell a refusal from no network, so Wi-Fi is named first.
  const needsWifi = !onWifi && nothingFound;
  const needsAccess = accessDenied && !needsWifi;
  const isSearching = !needsWifi && !needsAccess && unpaired.length === 0;

  return (
    <>
      <Section title="On this network">
        {unpaired.map(sighting => (
          <SightingRow key={sighting.instance} sighting={sighting} />
        ))}
        {needsWifi && (
          <EmptyState
            icon="wifi-off"
            title="Connect to Wi-Fi to find your computer"
            hint="ClipPerch works on your local network only."
          />
        )}
        {needsAccess && <AccessNeeded />}
        {isSearching && (
          <ListRow
            role="status"
            icon="radar"
            title={
              nothingFound ? 'Looking for computers…' : 'Looking for more…'
            }
            subtitle={
              hasWaited && nothingFound
                ? 'Nothing yet. Check these:'
                : undefined
            }
            trailing={<Spinner />}
          />
        )}
        {isSearching && nothingFound && hasWaited && <SearchHelp />}
        {hasWaited && !needsAccess && (
          <ListRow
            icon="form-textbox"
            title="Enter address"
            subtitle="If your computer isn't listed"
            onPress={() => setIsTyping(true)}
          />
        )}
      </Section>
      <AddressDialog isOpen={isTyping} onClose={() => setIsTyping(false)} />
    </>
  );
}
