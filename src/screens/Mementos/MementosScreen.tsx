// SLOT
import { TabScreen } from '../../components/ui/Screen';

export default function MementosScreen() {
  return <TabScreen title="Mementos">{null}</TabScreen>;
}
