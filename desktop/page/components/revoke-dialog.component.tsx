import type { PhoneSummary } from '@/desktop/companion.type';
import { Button } from '@/desktop/page/components/ui/button';
import { Dialog } from '@/desktop/page/components/ui/dialog';
import { IconTile } from '@/desktop/page/components/ui/icon';
import { Notice } from '@/desktop/page/components/ui/notice';
import { useAction } from '@/desktop/page/hooks/useAction';

interface RevokeDialogProps {
  phone: PhoneSummary;
  onCancel(): void;
}

export function RevokeDialog({ phone, onCancel }: RevokeDialogProps) {
  const { run, pending, refusal } = useAction('revoke');
  return (
    <Dialog
      picture={<IconTile name="phone" tone="muted" />}
      title={
        <>
          Revoke <bdi>{phone.name}</bdi>?
        </>
      }
      onCancel={onCancel}
      actions={
        <>
          <Button variant="outline" onClick={onCancel}>
            Cancel
          </Button>
          <Button
            variant="danger"
            pending={pending}
            onClick={() => run({ id: phone.id })}
          >
            Revoke
          </Button>
        </>
      }
    >
      <p className="text-balance text-sm text-muted">
        It loses control of this computer at once, until you pair it again. Your
        clips stay where they are.
      </p>
      <Notice className="rounded-2xl">{refusal?.message}</Notice>
    </Dialog>
  );
}
