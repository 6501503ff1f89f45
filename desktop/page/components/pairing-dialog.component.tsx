import { useEffect, useState } from 'react';
import { Button } from '@/desktop/page/components/ui/button';
import { Dialog } from '@/desktop/page/components/ui/dialog';
import { Icon, IconTile } from '@/desktop/page/components/ui/icon';
import { Notice } from '@/desktop/page/components/ui/notice';
import { useAction } from '@/desktop/page/hooks/useAction';
import type { PairingPrompt } from '@/protocol/computer/gate.type';

/** The prompt can open over a game, under a pointer that is already clicking. */
const STRAY_CLICK_MS = 600;

function Countdown({ until }: { until: string }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const seconds = Math.max(0, Math.round((Date.parse(until) - now) / 1000));
  return (
    <p role="timer" className="text-xs tabular-nums text-muted">
      This request ends in {seconds} s
    </p>
  );
}

export function PairingDialog({ prompt }: { prompt: PairingPrompt }) {
  const { id, deviceName, code, expiresAt } = prompt;
  const { run, refusal } = useAction('answer');
  const decline = () => run({ id, allowed: false });
  const [justOpened, setJustOpened] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustOpened(false), STRAY_CLICK_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Dialog
      picture={<IconTile name="phone" />}
      title={
        <>
          <bdi>{deviceName}</bdi> wants to pair
        </>
      }
      onCancel={decline}
      actions={
        <>
          <Button variant="outline" onClick={decline}>
            Decline
          </Button>
          <Button
            disabled={justOpened}
            onClick={() => run({ id, allowed: true })}
          >
            Allow
          </Button>
        </>
      }
    >
      <p className="space-x-4 rounded-card bg-tint py-5 text-4xl font-bold tabular-nums tracking-widest text-accent-ink sm:text-5xl">
        <span>{code.slice(0, 3)}</span>
        <span>{code.slice(3)}</span>
      </p>
      <p className="text-balance font-semibold">
        Approve only if the phone shows the same code and the lock&nbsp;
        <Icon
          name="lock"
          className="inline size-5 align-text-bottom text-accent-ink"
        />
      </p>
      <p className="text-balance text-sm text-muted">
        A paired phone can record this screen, switch on the microphone and
        delete clips.
      </p>
      <Notice className="rounded-2xl">{refusal?.message}</Notice>
      <Countdown until={expiresAt} />
    </Dialog>
  );
}
