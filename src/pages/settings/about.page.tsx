import { useNavigation } from '@react-navigation/native';
import { Screen } from '@/src/components/layout/screen.component';

export function AboutPage() {
  return <Screen title="About" onBack={useNavigation().goBack} />;
}
