import { Screen } from '@/src/components/layout/screen.component';

export function PairingPage() {
  return <Screen title="Pairing" />;
}
