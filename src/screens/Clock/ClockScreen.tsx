// SLOT
import { Screen } from '../../components/ui/Screen';

export default function ClockScreen() {
  return <Screen title="Clock">{null}</Screen>;
}
