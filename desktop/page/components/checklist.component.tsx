import type { ChecklistItem } from '@/desktop/companion.type';
import { SET_UP_FIX } from '@/desktop/page/components/set-up-offer.component';
import { Button } from '@/desktop/page/components/ui/button';
import { Card } from '@/desktop/page/components/ui/card';
import { IconTile } from '@/desktop/page/components/ui/icon';
import { Notice } from '@/desktop/page/components/ui/notice';
import { Row } from '@/desktop/page/components/ui/row';
import { useAction } from '@/desktop/page/hooks/useAction';

const MARKS = {
  ok: { label: 'Fine', name: 'check', tone: 'success' },
  problem: { label: 'Needs fixing', name: 'alert', tone: 'warning' },
  advice: { label: 'Advice', name: 'info', tone: 'info' },
} as const;

function ChecklistRow({
  item: { title, detail, state, fix },
}: {
  item: ChecklistItem;
}) {
  const { run, pending, refusal } = useAction('fix');
  const { label, ...mark } = MARKS[state];
  return (
    <li>
      <Row
        picture={
          <span role="img" aria-label={label}>
            <IconTile {...mark} className="size-9 rounded-full *:stroke-[3]" />
          </span>
        }
        title={title}
        subtitle={detail}
      >
        {fix && fix.id !== SET_UP_FIX && (
          <Button
            variant="soft"
            size="compact"
            className="max-w-[40%]"
            pending={pending}
            onClick={() => run({ id: fix.id })}
          >
            {fix.label}
          </Button>
        )}
      </Row>
      {state !== 'ok' && <Notice>{refusal?.message}</Notice>}
    </li>
  );
}

export function Checklist({ items }: { items: ChecklistItem[] }) {
  const problems = items.filter(item => item.state === 'problem').length;
  return (
    <Card
      title="OBS checklist"
      summary={problems > 0 ? `${problems} to fix` : 'Nothing to fix'}
    >
      <ul className="divide-y divide-line">
        {items.map(item => (
          <ChecklistRow key={item.id} item={item} />
        ))}
      </ul>
    </Card>
  );
}
