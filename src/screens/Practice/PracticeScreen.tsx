// SLOT
import { TabScreen } from '../../components/ui/Screen';

export default function PracticeScreen() {
  return <TabScreen title="Practice">{null}</TabScreen>;
}
