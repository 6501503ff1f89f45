import { Screen } from '@/src/components/layout/screen.component';

export function SettingsPage() {
  return <Screen title="Settings" />;
}
