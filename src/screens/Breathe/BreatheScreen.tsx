// SLOT
import { Screen } from '../../components/ui/Screen';

export default function BreatheScreen() {
  return <Screen title="Breathe">{null}</Screen>;
}
