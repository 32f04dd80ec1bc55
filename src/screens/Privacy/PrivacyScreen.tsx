// SLOT
import { Screen } from '../../components/ui/Screen';

export default function PrivacyScreen() {
  return <Screen title="Privacy">{null}</Screen>;
}
