import { useCallback, useState } from 'react';
import type { PageActionMap, PageRefusal } from '@/desktop/page.type';

async function post(action: string, input: object) {
  try {
    const response = await fetch(`api/${action}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(input),
    });
    return response.ok ? undefined : ((await response.json()) as PageRefusal);
  } catch {
    return { message: "ClipPerch didn't answer. Check that it is running." };
  }
}

/** `run` resolves with whether it was done. The change itself arrives as live state. */
export function useAction<Name extends keyof PageActionMap>(action: Name) {
  const [pending, setPending] = useState(false);
  const [refusal, setRefusal] = useState<PageRefusal>();

  const run = useCallback(
    async (input: PageActionMap[Name]) => {
      setPending(true);
      const answer = await post(action, input);
      setRefusal(answer);
      setPending(false);
      return !answer;
    },
    [action],
  );

  return { run, pending, refusal, forgetRefusal: () => setRefusal(undefined) };
}
