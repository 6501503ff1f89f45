import type { Gate } from '@/protocol/computer/gate.type';

type Prompts = Pick<Gate, 'answer' | 'onChange'> & {
  prompt(): { id: string; code: string } | null;
};

/** The player at the computer. Each action waits for a pairing prompt. */
export function createApprover(
  { prompt, answer, onChange }: Prompts,
  autoApprove = false,
) {
  const showing = () =>
    new Promise<{ id: string; code: string }>(resolve => {
      const stop = onChange(look);
      function look() {
        const current = prompt();
        if (current) {
          stop();
          resolve(current);
        }
      }
      look();
    });

  const approver = {
    code: async () => (await showing()).code,
    allow: async () => answer((await showing()).id, true),
    decline: async () => answer((await showing()).id, false),
  };
  if (autoApprove) {
    onChange(() => prompt() && approver.allow());
  }
  return approver;
}
