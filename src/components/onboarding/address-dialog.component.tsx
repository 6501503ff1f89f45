import { useRef, useState } from 'react';
import { UPDATE_DESKTOP } from '@/src/components/onboarding/sighting-row.component';
import { Dialog, DialogActions } from '@/src/components/ui/dialog';
import { Field } from '@/src/components/ui/field';
import { NoticeStrip } from '@/src/components/ui/notice-strip';
import { formatEndpoint } from '@/src/libs/endpoint';
import { isSupportedDesktop } from '@/src/libs/version';
import { addressSchema } from '@/src/schema/address.schema';
import { usePairing } from '@/src/store/usePairing';
import type { Candidate } from '@/src/types/computer.type';

interface Progress {
  isPending?: boolean;
  error?: string;
  /** Answered without saying who it is. Pairing with it needs a second yes. */
  stranger?: Candidate;
}

export function AddressDialog({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose(): void;
}) {
  const lookUp = usePairing(state => state.lookUp);
  const openTyped = usePairing(state => state.openTyped);
  const [text, setText] = useState('');
  const [{ isPending, error, stranger }, setProgress] = useState<Progress>({});
  // An answer about an address that has since been edited or cancelled is ignored.
  const latest = useRef<Progress>({});
  const show = (progress: Progress) => setProgress((latest.current = progress));

  function close() {
    show({});
    onClose();
  }

  function open(candidate: Candidate) {
    close();
    openTyped(candidate);
  }

  async function submit() {
    const address = addressSchema.validate(text);
    if (address.error) {
      return show({ error: address.error.message });
    }
    const asking = { isPending: true };
    show(asking);
    const lookup = await lookUp(address.value);
    if (latest.current !== asking) {
      return;
    }
    if (lookup.result === 'unreachable') {
      show({
        error: `Nothing answered at ${formatEndpoint(address.value)}. Is the companion server on?`,
      });
    } else if (lookup.result === 'unidentified') {
      show({ stranger: lookup.candidate });
    } else if (isSupportedDesktop(lookup.candidate.version)) {
      open(lookup.candidate);
    } else {
      show({ error: UPDATE_DESKTOP });
    }
  }

  return (
    <Dialog isOpen={isOpen} onClose={close} title="Enter address">
      <Field
        label="Computer address"
        hint="The desktop app's settings show it."
        placeholder="192.168.1.20"
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        value={text}
        error={error}
        onChangeText={next => {
          setText(next);
          show({});
        }}
        onSubmitEditing={isPending ? undefined : submit}
      />
      {stranger && (
        <NoticeStrip
          icon="lock-open-variant-outline"
          text="This computer didn't say who it is, so the link would not be encrypted."
          className="rounded-2xl"
        />
      )}
      <DialogActions
        confirmLabel={stranger ? 'Pair anyway' : 'Connect'}
        isPending={isPending}
        onConfirm={stranger ? () => open(stranger) : submit}
        onCancel={close}
      />
    </Dialog>
  );
}
