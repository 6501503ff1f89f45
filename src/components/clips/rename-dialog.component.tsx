import { useRef, useState, type RefObject } from 'react';
import type { Clip } from '@/protocol/model.type';
import { Dialog, DialogActions } from '@/src/components/ui/dialog';
import { Field } from '@/src/components/ui/field';
import { clipTitleSchema } from '@/src/schema/clip.schema';
import { useClips } from '@/src/store/useClips';
import { useIsLive } from '@/src/store/useConnection';
import { useIsPending } from '@/src/store/usePending';

interface FormProps {
  clip: Clip;
  /** Outlives the form, so that a stray tap beside the dialog loses nothing. */
  unsaved: RefObject<string | null>;
  onClose(): void;
}

function RenameForm({ clip, unsaved, onClose }: FormProps) {
  const isLive = useIsLive();
  const isPending = useIsPending(`rename:${clip.id}`);
  const rename = useClips(state => state.rename);
  const [text, setText] = useState(unsaved.current ?? clip.title);
  const [mistake, setMistake] = useState<string>();

  function type(next: string) {
    unsaved.current = next;
    setText(next);
    setMistake(undefined);
  }

  function finish() {
    unsaved.current = null;
    onClose();
  }

  async function submit() {
    const { error, value: title } = clipTitleSchema.validate(text);
    setMistake(error?.message);
    if (!error && (title === clip.title || (await rename(clip.id, title)))) {
      finish();
    }
  }

  return (
    <>
      <Field
        label="Title"
        hint="The file on the computer is renamed too."
        value={text}
        error={mistake}
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        onChangeText={type}
        onSubmitEditing={submit}
      />
      <DialogActions
        confirmLabel="Rename"
        isDisabled={!isLive}
        isPending={isPending}
        onConfirm={submit}
        onCancel={finish}
      />
    </>
  );
}

export function RenameDialog({
  isOpen,
  ...form
}: Omit<FormProps, 'unsaved'> & { isOpen: boolean }) {
  const unsaved = useRef<string>(null);
  return (
    <Dialog title="Rename clip" isOpen={isOpen} onClose={form.onClose}>
      <RenameForm {...form} unsaved={unsaved} />
    </Dialog>
  );
}
