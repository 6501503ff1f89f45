import { type FormEvent, useCallback, useState } from 'react';
import { useAction } from '@/desktop/page/hooks/useAction';

/** Typed text laid over stored values. It stays until the companion has taken it. */
export function useDraft<Key extends string>(
  action: 'settings' | 'theme',
  stored: Record<Key, unknown>,
) {
  type Draft = Partial<Record<Key, string>>;
  const [draft, setDraft] = useState<Draft>();
  const { run, pending, refusal, forgetRefusal } = useAction(action);

  const send = useCallback(
    async (sent: Draft) => {
      if (await run(sent)) {
        setDraft(latest => (latest === sent ? undefined : latest));
      }
    },
    [run],
  );

  return {
    send,
    pending,
    edited: draft !== undefined,
    /** A refusal that is no one field's fault. */
    problem: refusal?.fields ? undefined : refusal?.message,
    field: (key: Key) => ({
      value: draft?.[key] ?? String(stored[key]),
      error: refusal?.fields?.[key],
      onEdit(text: string) {
        const next = { ...draft, [key]: text } as Draft;
        setDraft(next);
        forgetRefusal();
        return next;
      },
    }),
    submit(event: FormEvent) {
      event.preventDefault();
      if (draft) {
        void send(draft);
      }
    },
  };
}
