import { Chip } from '@/src/components/ui/chip';

export function EncryptionChip({
  encrypted,
  className,
}: {
  encrypted: boolean;
  className?: string;
}) {
  return encrypted ? (
    <Chip label="Encrypted" icon="lock" tone="success" className={className} />
  ) : (
    <Chip
      label="Not encrypted"
      icon="lock-open-variant-outline"
      tone="warning"
      className={className}
    />
  );
}
