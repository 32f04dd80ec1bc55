// SLOT
import { TabScreen } from '../../components/ui/Screen';

export default function OnboardingScreen() {
  return <TabScreen title="Welcome">{null}</TabScreen>;
}
