// SLOT
import { Screen } from '../../components/ui/Screen';

export default function EntryScreen() {
  return <Screen title="Entry">{null}</Screen>;
}
