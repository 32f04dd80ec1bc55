// SLOT
import { Screen } from '../../components/ui/Screen';

export default function RestoreScreen() {
  return <Screen title="Restore">{null}</Screen>;
}
