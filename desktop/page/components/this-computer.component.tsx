import type { PageState } from '@/desktop/page.type';
import { Button } from '@/desktop/page/components/ui/button';
import { Card } from '@/desktop/page/components/ui/card';
import { Field } from '@/desktop/page/components/ui/field';
import { IconTile } from '@/desktop/page/components/ui/icon';
import { Notice } from '@/desktop/page/components/ui/notice';
import { Row } from '@/desktop/page/components/ui/row';
import { Switch } from '@/desktop/page/components/ui/switch';
import { useAction } from '@/desktop/page/hooks/useAction';
import { useDraft } from '@/desktop/page/hooks/useDraft';

type Props = Pick<PageState, 'settings' | 'addresses' | 'serverProblem'>;

function describeServer({ settings, addresses, serverProblem }: Props) {
  if (!settings.serverOn) {
    return "Off. Phones can't find or control this computer.";
  }
  return serverProblem || addresses.length === 0
    ? "On, but phones can't find this computer."
    : 'On. Phones on your Wi-Fi can find this computer.';
}

function AddressRow({ addresses }: Pick<Props, 'addresses'>) {
  return addresses.length === 0 ? (
    <Row
      picture={<IconTile name="monitor" tone="warning" />}
      title="Not on a local network"
      subtitle="Connect this computer to the same router as your phone."
    />
  ) : (
    <Row
      picture={<IconTile name="monitor" />}
      title={addresses.map(address => (
        <div key={address} className="w-fit select-all">
          {address}
        </div>
      ))}
      subtitle="If the app doesn't list this computer, enter its address."
    />
  );
}

export function ThisComputer(props: Props) {
  const { settings, addresses, serverProblem } = props;
  const server = useAction('settings');
  const form = useDraft('settings', settings);

  return (
    <Card title="This computer">
      <Row
        picture={
          <IconTile name="wifi" tone={settings.serverOn ? 'accent' : 'muted'} />
        }
        title="Companion server"
        subtitle={describeServer(props)}
      >
        <Switch
          label="Companion server"
          on={settings.serverOn}
          onToggle={serverOn => server.run({ serverOn })}
        />
      </Row>
      <Notice>{server.refusal?.message}</Notice>
      {serverProblem && (
        <div className="flex items-center justify-between bg-danger-soft py-1 pr-row">
          <Notice>{serverProblem}</Notice>
          <Button
            variant="outline"
            size="compact"
            pending={server.pending}
            onClick={() => server.run({ serverOn: true })}
          >
            Try again
          </Button>
        </div>
      )}
      {settings.serverOn && <AddressRow addresses={addresses} />}
      <form onSubmit={form.submit} className="p-row">
        <Field
          label="Computer name"
          hint="Phones list this computer by this name."
          {...form.field('name')}
        >
          <Button type="submit" disabled={!form.edited} pending={form.pending}>
            Rename
          </Button>
        </Field>
      </form>
      <Notice>{form.problem}</Notice>
    </Card>
  );
}
