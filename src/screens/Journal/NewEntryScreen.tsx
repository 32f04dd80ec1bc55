// SLOT
import { Screen } from '../../components/ui/Screen';

export default function NewEntryScreen() {
  return <Screen title="NewEntry">{null}</Screen>;
}
