// SLOT
import { Screen } from '../../components/ui/Screen';

export default function DeleteAllScreen() {
  return <Screen title="DeleteAll">{null}</Screen>;
}
