import { useEffect, useState, useSyncExternalStore } from 'react';
import type { PageState } from '@/desktop/page.type';

const RETRY_MS = 1000;

function watchVisibility(onChange: () => void) {
  document.addEventListener('visibilitychange', onChange);
  return () => document.removeEventListener('visibilitychange', onChange);
}

/** Listens only while in view: that is how the companion knows a prompt would go unseen. */
export function useLiveState() {
  const [state, setState] = useState<PageState>();
  const [hasQuit, setHasQuit] = useState(false);
  const hidden = useSyncExternalStore(watchVisibility, () => document.hidden);

  useEffect(() => {
    if (hidden) {
      return;
    }
    let events: EventSource;
    let retry: number | undefined;
    function listen() {
      events = new EventSource('api/events');
      events.onmessage = ({ data }) => {
        setState(JSON.parse(data) as PageState);
        setHasQuit(false);
      };
      // Browsers differ on which failures they retry by themselves.
      events.onerror = () => {
        events.close();
        setHasQuit(true);
        retry = window.setTimeout(listen, RETRY_MS);
      };
    }
    listen();
    return () => {
      window.clearTimeout(retry);
      events.close();
    };
  }, [hidden]);

  return { state, hasQuit };
}
