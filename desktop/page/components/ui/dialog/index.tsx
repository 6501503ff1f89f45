import { type ReactNode, useId } from 'react';

/** Focus goes to the dialog, not a button: a key pressed in mid-game must confirm nothing. */
function present(dialog: HTMLDialogElement) {
  dialog.showModal();
  dialog.focus();
  return () => dialog.close();
}

interface DialogProps {
  picture: ReactNode;
  title: ReactNode;
  children: ReactNode;
  /** Cancel, then confirm. */
  actions: ReactNode;
  onCancel(): void;
}

export function Dialog({
  picture,
  title,
  children,
  actions,
  onCancel,
}: DialogProps) {
  const id = useId();
  return (
    <dialog
      ref={present}
      tabIndex={-1}
      aria-labelledby={`${id}-title`}
      aria-describedby={`${id}-body`}
      onCancel={onCancel}
      className="w-[26rem] rounded-card bg-surface p-5 pt-7 text-center text-ink shadow-card focus-visible:outline-none"
    >
      <div className="flex justify-center">{picture}</div>
      <h2 id={`${id}-title`} className="mt-3 break-words text-xl font-bold">
        {title}
      </h2>
      <div id={`${id}-body`} className="mb-5 mt-3 space-y-4">
        {children}
      </div>
      <div className="grid grid-cols-2 gap-3">{actions}</div>
    </dialog>
  );
}
