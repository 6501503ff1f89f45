import type { CaptureSettings, ChecklistItem } from '@/desktop/companion.type';
import { Button } from '@/desktop/page/components/ui/button';
import { IconTile } from '@/desktop/page/components/ui/icon';
import { Notice } from '@/desktop/page/components/ui/notice';
import { useAction } from '@/desktop/page/hooks/useAction';

export const SET_UP_FIX = 'set-up';

interface SetUpOfferProps {
  items: ChecklistItem[];
  settings: CaptureSettings;
}

export function SetUpOffer({
  items,
  settings: { keptMinutes },
}: SetUpOfferProps) {
  const { run, pending, refusal } = useAction('fix');
  // The checklist passes through other states while OBS is being set up.
  if (!pending && !items.some(item => item.fix?.id === SET_UP_FIX)) {
    return null;
  }

  return (
    <section className="overflow-hidden rounded-card border-2 border-accent bg-surface shadow-card">
      <div className="flex flex-wrap items-center gap-5 p-5 lg:p-7">
        <IconTile name="replay" className="size-16 rounded-card" />
        <div className="flex-1 basis-60">
          <h2 className="text-xl font-bold lg:text-3xl">
            Get OBS ready for replays
          </h2>
          <p className="mt-1 max-w-2xl text-muted">
            One click sets up its replay buffer, with the length and memory to
            keep the last{' '}
            {keptMinutes === 1 ? 'minute' : `${keptMinutes} minutes`} of play.
            OBS's settings stay as they are until then.
          </p>
        </div>
        <Button
          pending={pending}
          onClick={() => run({ id: SET_UP_FIX })}
          className="w-full lg:w-48"
        >
          Set up OBS
        </Button>
      </div>
      <Notice>{refusal?.message}</Notice>
    </section>
  );
}
