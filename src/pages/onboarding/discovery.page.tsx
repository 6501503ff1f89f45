import { Screen } from '@/src/components/layout/screen.component';
import { Button } from '@/src/components/ui/button';
import { useDemo } from '@/src/store/useDemo';

export function DiscoveryPage() {
  const enterDemo = useDemo(state => state.enter);
  return (
    <Screen scroll>
      <Button label="Try without a computer" onPress={enterDemo} />
    </Screen>
  );
}
