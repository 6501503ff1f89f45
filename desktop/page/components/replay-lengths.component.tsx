import type { CaptureSettings } from '@/desktop/companion.type';
import { Button } from '@/desktop/page/components/ui/button';
import { Card } from '@/desktop/page/components/ui/card';
import { Field } from '@/desktop/page/components/ui/field';
import { Notice } from '@/desktop/page/components/ui/notice';
import { useDraft } from '@/desktop/page/hooks/useDraft';

export function ReplayLengths({ settings }: { settings: CaptureSettings }) {
  const form = useDraft('settings', settings);
  return (
    <Card title="Replays">
      <form onSubmit={form.submit} className="space-y-4 p-row">
        <div className="grid gap-4 sm:grid-cols-2">
          <Field
            label="Quick Replay length"
            unit="seconds"
            hint="What one tap saves."
            inputMode="numeric"
            {...form.field('quickSeconds')}
          />
          <Field
            label="Footage kept"
            unit="minutes"
            hint="The longest Extended Replay."
            inputMode="numeric"
            {...form.field('keptMinutes')}
          />
        </div>
        <div className="flex items-center justify-between gap-4">
          <p className="text-xs text-muted">
            More minutes take more memory. Changing them restarts the replay
            buffer, which empties it.
          </p>
          <Button type="submit" disabled={!form.edited} pending={form.pending}>
            Save
          </Button>
        </div>
      </form>
      <Notice>{form.problem}</Notice>
    </Card>
  );
}
