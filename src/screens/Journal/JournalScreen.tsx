// SLOT
import { TabScreen } from '../../components/ui/Screen';

export default function JournalScreen() {
  return <TabScreen title="Journal">{null}</TabScreen>;
}
