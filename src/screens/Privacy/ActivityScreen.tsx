// SLOT
import { Screen } from '../../components/ui/Screen';

export default function ActivityScreen() {
  return <Screen title="Activity">{null}</Screen>;
}
