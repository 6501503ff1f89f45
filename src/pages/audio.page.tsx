import { Screen } from '@/src/components/layout/screen.component';

export function AudioPage() {
  return <Screen title="Audio" />;
}
