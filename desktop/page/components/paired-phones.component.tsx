import { useState } from 'react';
import type { PhoneSummary } from '@/desktop/companion.type';
import type { PageState } from '@/desktop/page.type';
import { RevokeDialog } from '@/desktop/page/components/revoke-dialog.component';
import { Button } from '@/desktop/page/components/ui/button';
import { Card } from '@/desktop/page/components/ui/card';
import { Icon, IconTile } from '@/desktop/page/components/ui/icon';
import { Row } from '@/desktop/page/components/ui/row';

const dateAndTime = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  timeStyle: 'short',
});

function PhoneRow({ phone }: { phone: PhoneSummary }) {
  const [asking, setAsking] = useState(false);
  return (
    <li>
      <Row
        picture={
          <IconTile name="phone" tone={phone.connected ? 'accent' : 'muted'} />
        }
        title={<bdi>{phone.name}</bdi>}
        subtitle={
          phone.connected ? (
            <span className="flex items-center gap-1 text-success">
              <Icon name="lock" className="size-4" />
              Connected, encrypted
            </span>
          ) : (
            `Last connected ${dateAndTime.format(new Date(phone.lastSeenAt))}`
          )
        }
      >
        <Button
          variant="quiet"
          size="compact"
          aria-label={`Revoke ${phone.name}`}
          onClick={() => setAsking(true)}
        >
          Revoke
        </Button>
      </Row>
      {asking && (
        <RevokeDialog phone={phone} onCancel={() => setAsking(false)} />
      )}
    </li>
  );
}

export function PairedPhones({
  phones,
  settings,
}: Pick<PageState, 'phones' | 'settings'>) {
  const connected = phones.filter(phone => phone.connected).length;
  return (
    <Card
      title="Paired phones"
      summary={connected > 0 ? `${connected} connected` : undefined}
    >
      {phones.length > 0 ? (
        <ul className="divide-y divide-line">
          {phones.map(phone => (
            <PhoneRow key={phone.id} phone={phone} />
          ))}
        </ul>
      ) : (
        <div className="px-8 py-7 text-center">
          <IconTile name="phone" className="mx-auto size-16 rounded-card" />
          <p className="mt-3 text-lg font-semibold">No phones paired yet</p>
          <p className="mt-1 text-balance break-words text-sm text-muted">
            {!settings.serverOn && 'Switch on the companion server. '}
            Open ClipPerch on your phone and tap{' '}
            <bdi className="inline-block max-w-full font-semibold text-ink">
              {settings.name}
            </bdi>
            . A code to compare will appear here.
          </p>
        </div>
      )}
    </Card>
  );
}
