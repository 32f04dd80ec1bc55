// SLOT
import { TabScreen } from '../../components/ui/Screen';

export default function PlanScreen() {
  return <TabScreen title="Plan">{null}</TabScreen>;
}
