// SLOT
import { Screen } from '../../components/ui/Screen';

export default function GoalScreen() {
  return <Screen title="Goal">{null}</Screen>;
}
