import { useState } from 'react';
import { ConfirmDialog } from '@/src/components/ui/dialog';
import { formatEndpoint } from '@/src/libs/endpoint';
import { useConnection } from '@/src/store/useConnection';

/** Asks before an unencrypted pairing's token goes to an address that it has never gone to. */
export function NewAddressDialog() {
  const addresses = useConnection(state =>
    state.newAddresses.map(formatEndpoint).join(' or '),
  );
  const name = useConnection(state => state.computerName);
  const answer = useConnection(state => state.answerNewAddress);
  // Keeps the sentence whole while the dialog fades out.
  const [shown, setShown] = useState(addresses);
  if (addresses && addresses !== shown) {
    setShown(addresses);
  }

  return (
    <ConfirmDialog
      isOpen={addresses !== ''}
      title="Connect at a new address?"
      message={`A computer calling itself ${name} is at ${shown}. This pairing is not encrypted, so connect only on a network you trust.`}
      cancelLabel="Not now"
      confirmLabel="Connect"
      onClose={() => answer(false)}
      onConfirm={() => answer(true)}
    />
  );
}
