// SLOT
import { Screen } from '../../components/ui/Screen';

export default function InsightsScreen() {
  return <Screen title="Insights">{null}</Screen>;
}
